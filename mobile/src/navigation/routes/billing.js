import { BillingSettingsScreen } from '../../screens/billing/BillingSettingsScreen';
import { BillListScreen } from '../../screens/billing/BillListScreen';
import { BillScreen } from '../../screens/billing/BillScreen';
import { ClaimListScreen } from '../../screens/billing/ClaimListScreen';
import { InsuranceSettingsScreen } from '../../screens/insurance/InsuranceSettingsScreen';
import { VisitInsuranceScreen } from '../../screens/insurance/VisitInsuranceScreen';

const cashierAccess = { roles: ['cashier'], modules: ['billing'] };

export const billingRoutes = [
  { name: 'Bills', component: BillListScreen, path: 'bills', ...cashierAccess },
  { name: 'Bill', component: BillScreen, path: 'bills/:billId', ...cashierAccess },
  { name: 'Claims', component: ClaimListScreen, path: 'claims', roles: ['cashier'], modules: ['insurance'] },
  {
    name: 'BillingSettings',
    component: BillingSettingsScreen,
    path: 'settings/payment',
    roles: ['admin'],
    modules: ['billing'],
  },
  {
    name: 'VisitInsurance',
    component: VisitInsuranceScreen,
    path: 'visits/:visitId/insurance',
    roles: ['clerk', 'cashier'],
    modules: ['insurance'],
  },
  {
    name: 'InsuranceSettings',
    component: InsuranceSettingsScreen,
    path: 'settings/insurance',
    roles: ['admin'],
    modules: ['insurance'],
  },
];
