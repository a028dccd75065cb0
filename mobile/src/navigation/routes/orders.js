import { ORDER_MODULES, ORDER_READERS, ORDERING_ACCESS } from '../../constants/orders';
import { CLINICIANS } from '../../constants/roles';
import { AnalyteTrendScreen } from '../../screens/orders/AnalyteTrendScreen';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrderQueueScreen } from '../../screens/orders/OrderQueueScreen';
import { OrderTestsScreen } from '../../screens/orders/OrderTestsScreen';
import { ResultEntryScreen } from '../../screens/orders/ResultEntryScreen';
import { PriceListEntryScreen } from '../../screens/priceList/PriceListEntryScreen';
import { PriceListScreen } from '../../screens/priceList/PriceListScreen';

export const ordersRoutes = [
  {
    name: 'OrderTests',
    component: OrderTestsScreen,
    path: 'patients/:patientId/visits/:visitId/orders/new',
    ...ORDERING_ACCESS,
    isModal: true,
  },
  { name: 'OrderQueue', component: OrderQueueScreen, path: 'orders', roles: ORDER_READERS, modules: ORDER_MODULES },
  { name: 'OrderDetail', component: OrderDetailScreen, path: 'orders/:orderId', roles: ORDER_READERS },
  {
    name: 'ResultEntry',
    component: ResultEntryScreen,
    path: 'orders/:orderId/result',
    roles: ['labStaff'],
    modules: ORDER_MODULES,
    isModal: true,
  },
  {
    name: 'AnalyteTrend',
    component: AnalyteTrendScreen,
    path: 'patients/:patientId/analytes/:name',
    roles: CLINICIANS,
  },
  { name: 'PriceList', component: PriceListScreen, path: 'price-list', roles: ['admin'] },
  {
    name: 'PriceListEntry',
    component: PriceListEntryScreen,
    path: 'price-list/:kind/:entryId?',
    roles: ['admin'],
    isModal: true,
  },
];
