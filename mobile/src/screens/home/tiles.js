import ActivityIcon from 'lucide-react-native/icons/activity';
import AmbulanceIcon from 'lucide-react-native/icons/ambulance';
import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import FileChartIcon from 'lucide-react-native/icons/file-chart-line';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import Settings2Icon from 'lucide-react-native/icons/settings-2';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersRoundIcon from 'lucide-react-native/icons/users-round';

import { ORDER_MODULES, ORDER_READERS } from '../../constants/orders';
import { CLINICIANS, CLINICIANS_AND_CLERKS, MONITORED_UNIT_KINDS } from '../../constants/roles';
import { pharmacyTiles } from '../pharmacy/pharmacyTiles';

/**
 * @typedef {object} Tile
 * @property {string} key The locale has `tiles.<key>.title` and `tiles.<key>.subtitle`, which may use `{{count}}`.
 * @property {import('react').ComponentType} icon
 * @property {string} route
 * @property {object} [params]
 * @property {string[]} [roles]
 * @property {string[]} [modules]
 * @property {string} [countKey] The property of HomeCounts that the subtitle shows.
 * @property {boolean} [isUrgent] Shows the subtitle in red while the count is above zero.
 * @property {boolean} [isHiddenAtZero]
 * @property {string} [unitKind] Shows the tile only to members who work in a unit of this kind.
 */

function buildUnitTile(unitKind, icon, countKey) {
  return {
    key: unitKind,
    icon,
    route: 'Patients',
    params: { unitKind },
    roles: CLINICIANS_AND_CLERKS,
    modules: [unitKind],
    countKey,
    unitKind,
  };
}

/** @type {Tile[]} */
export const tiles = [
  { key: 'registration', icon: UserPlusIcon, route: 'Registration', roles: ['clerk'] },
  { key: 'visits', icon: CalendarDaysIcon, route: 'Visits', roles: ['clerk'], countKey: 'visitsToday' },
  buildUnitTile('inpatient', BedDoubleIcon, 'inpatients'),
  {
    key: 'vitalsDue',
    icon: ActivityIcon,
    route: 'VitalsRound',
    roles: CLINICIANS,
    modules: MONITORED_UNIT_KINDS,
    countKey: 'vitalsOverdue',
    isUrgent: true,
  },
  buildUnitTile('emergency', AmbulanceIcon, 'emergencyPatients'),
  buildUnitTile('outpatient', StethoscopeIcon, 'outpatients'),
  {
    key: 'drafts',
    icon: PencilLineIcon,
    route: 'Drafts',
    roles: CLINICIANS,
    countKey: 'unsignedDrafts',
    isHiddenAtZero: true,
  },
  {
    key: 'newResults',
    icon: FileChartIcon,
    route: 'OrderQueue',
    params: { status: 'unreviewed' },
    roles: ['doctor'],
    modules: ORDER_MODULES,
    countKey: 'unreviewedResults',
    isUrgent: true,
  },
  {
    key: 'openOrders',
    icon: FlaskConicalIcon,
    route: 'OrderQueue',
    roles: ORDER_READERS,
    modules: ORDER_MODULES,
    countKey: 'openOrders',
  },
  {
    key: 'releasedResults',
    icon: FileChartIcon,
    route: 'OrderQueue',
    params: { status: 'completed' },
    roles: ['labStaff'],
    modules: ORDER_MODULES,
  },
  ...pharmacyTiles,
  {
    key: 'bills',
    icon: ReceiptTextIcon,
    route: 'Bills',
    roles: ['cashier'],
    modules: ['billing'],
    countKey: 'openBills',
  },
  { key: 'claims', icon: ShieldCheckIcon, route: 'Claims', roles: ['cashier'], modules: ['insurance'] },
  {
    key: 'consults',
    icon: MessagesSquareIcon,
    route: 'Consults',
    roles: ['doctor'],
    modules: ['telemedicine'],
    countKey: 'consultsToday',
  },
  { key: 'setup', icon: Settings2Icon, route: 'Setup', roles: ['admin'] },
  { key: 'members', icon: UsersRoundIcon, route: 'Members', roles: ['admin'] },
  { key: 'audit', icon: ScrollTextIcon, route: 'AuditLog', roles: ['admin'] },
  {
    key: 'syncStatus',
    icon: RefreshCwIcon,
    route: 'SyncStatus',
    roles: ['admin', 'clerk'],
    modules: ['nationalSync', 'insurance'],
    countKey: 'failedSyncJobs',
    isUrgent: true,
  },
];

/** The HomeCounts that the row of figures shows, in order, where the server sends them. */
export const headlineCountKeys = [
  'myPatients',
  'pendingPrescriptions',
  'openOrders',
  'highAlerts',
  'visitsToday',
  'openBills',
  'lowStockItems',
  'incomingTransfers',
  'failedSyncJobs',
];
