import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BoxesIcon from 'lucide-react-native/icons/boxes';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CircleUserIcon from 'lucide-react-native/icons/circle-user';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import HouseIcon from 'lucide-react-native/icons/house';
import PillIcon from 'lucide-react-native/icons/pill';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import SearchIcon from 'lucide-react-native/icons/search';
import Settings2Icon from 'lucide-react-native/icons/settings-2';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import UsersRoundIcon from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components';
import { ORDER_MODULES } from '../constants/orders';
import { CLINICIANS, CLINICIANS_AND_CLERKS } from '../constants/roles';
import { useAccess } from '../hooks/useAccess';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AuditLogScreen } from '../screens/admin/AuditLogScreen';
import { MembersScreen } from '../screens/admin/MembersScreen';
import { SetupScreen } from '../screens/admin/SetupScreen';
import { BillListScreen } from '../screens/billing/BillListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OrderQueueScreen } from '../screens/orders/OrderQueueScreen';
import { PatientListScreen } from '../screens/patients/PatientListScreen';
import { PatientSearchScreen } from '../screens/patients/PatientSearchScreen';
import { PrescriptionQueueScreen } from '../screens/pharmacy/PrescriptionQueueScreen';
import { StockScreen } from '../screens/pharmacy/StockScreen';
import { RegistrationScreen } from '../screens/registration/RegistrationScreen';
import { VisitListScreen } from '../screens/registration/VisitListScreen';

const Tabs = createBottomTabNavigator();

const MAX_ROLE_TAB_COUNT = 3;

const homeTab = { name: 'Home', labelKey: 'tabs.home', icon: HouseIcon, component: HomeScreen };
const accountTab = { name: 'AccountTab', labelKey: 'tabs.account', icon: CircleUserIcon, component: AccountScreen };

/** A member gets the first three that are allowed, so each of these screens is also a stack route with a Home tile. */
const roleTabs = [
  {
    name: 'PatientsTab',
    labelKey: 'tabs.patients',
    icon: UsersIcon,
    component: PatientListScreen,
    roles: CLINICIANS_AND_CLERKS,
  },
  {
    name: 'RegistrationTab',
    labelKey: 'tabs.registration',
    icon: UserPlusIcon,
    component: RegistrationScreen,
    roles: ['clerk'],
  },
  {
    name: 'OrdersTab',
    labelKey: 'tabs.orders',
    icon: FlaskConicalIcon,
    component: OrderQueueScreen,
    roles: ['labStaff'],
    modules: ORDER_MODULES,
  },
  {
    name: 'PrescriptionQueueTab',
    labelKey: 'tabs.prescriptionQueue',
    icon: PillIcon,
    component: PrescriptionQueueScreen,
    roles: ['pharmacist'],
    modules: ['pharmacy'],
  },
  {
    name: 'StockTab',
    labelKey: 'tabs.stock',
    icon: BoxesIcon,
    component: StockScreen,
    roles: ['pharmacist'],
    modules: ['pharmacy'],
  },
  {
    name: 'BillsTab',
    labelKey: 'tabs.bills',
    icon: ReceiptTextIcon,
    component: BillListScreen,
    roles: ['cashier'],
    modules: ['billing'],
  },
  { name: 'VisitsTab', labelKey: 'tabs.visits', icon: CalendarDaysIcon, component: VisitListScreen, roles: ['clerk'] },
  { name: 'SetupTab', labelKey: 'tabs.setup', icon: Settings2Icon, component: SetupScreen, roles: ['admin'] },
  { name: 'MembersTab', labelKey: 'tabs.members', icon: UsersRoundIcon, component: MembersScreen, roles: ['admin'] },
  { name: 'AuditLogTab', labelKey: 'tabs.audit', icon: ScrollTextIcon, component: AuditLogScreen, roles: ['admin'] },
  { name: 'SearchTab', labelKey: 'tabs.search', icon: SearchIcon, component: PatientSearchScreen, roles: CLINICIANS },
];

export function MainTabs() {
  const { t } = useTranslation();
  const { isAllowed } = useAccess();
  const tabs = [homeTab, ...roleTabs.filter(isAllowed).slice(0, MAX_ROLE_TAB_COUNT), accountTab];
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, labelKey, icon, component }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title: t(labelKey), icon }} />
      ))}
    </Tabs.Navigator>
  );
}
