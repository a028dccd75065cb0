import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import ShieldPlusIcon from 'lucide-react-native/icons/shield-plus';
import TagsIcon from 'lucide-react-native/icons/tags';
import UsersRoundIcon from 'lucide-react-native/icons/users-round';
import WalletIcon from 'lucide-react-native/icons/wallet';

/**
 * The rows of the set-up screen. The locale has `setup.sections.<key>` for a section, and `setup.rows.<key>.title` and
 * `.subtitle` for a row. `countKey` names the property of FacilitySetup that the subtitle shows.
 *
 * @type {{ key: string, rows: { key: string, icon: import('react').ComponentType, route: string, params?: object, modules?: string[], countKey?: string }[] }[]}
 */
export const setupSections = [
  {
    key: 'facility',
    rows: [
      { key: 'units', icon: BedDoubleIcon, route: 'Units', countKey: 'unitCount' },
      { key: 'members', icon: UsersRoundIcon, route: 'Members', countKey: 'memberCount' },
      { key: 'modules', icon: LayoutGridIcon, route: 'Modules' },
    ],
  },
  {
    key: 'prices',
    rows: [
      { key: 'prices', icon: TagsIcon, route: 'PriceList', modules: ['billing'] },
      {
        key: 'tests',
        icon: FlaskConicalIcon,
        route: 'PriceList',
        params: { kind: 'test' },
        modules: ['laboratory', 'radiology'],
      },
      { key: 'payments', icon: WalletIcon, route: 'BillingSettings', modules: ['billing'] },
    ],
  },
  {
    key: 'connections',
    rows: [
      { key: 'insurance', icon: ShieldPlusIcon, route: 'InsuranceSettings', modules: ['insurance'] },
      { key: 'national', icon: LandmarkIcon, route: 'NationalSettings', modules: ['nationalSync'] },
      { key: 'sync', icon: RefreshCwIcon, route: 'SyncStatus', modules: ['nationalSync', 'insurance'] },
    ],
  },
  { key: 'oversight', rows: [{ key: 'audit', icon: ScrollTextIcon, route: 'AuditLog' }] },
];
