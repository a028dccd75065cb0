import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import BoxesIcon from 'lucide-react-native/icons/boxes';
import PackageOpenIcon from 'lucide-react-native/icons/package-open';
import PillIcon from 'lucide-react-native/icons/pill';
import TagsIcon from 'lucide-react-native/icons/tags';
import TruckIcon from 'lucide-react-native/icons/truck';
import Undo2Icon from 'lucide-react-native/icons/undo-2';

const modules = ['pharmacy'];
const pharmacists = { roles: ['pharmacist'], modules };

/** @type {import('../home/tiles').Tile[]} */
export const pharmacyTiles = [
  {
    key: 'returnedPrescriptions',
    icon: Undo2Icon,
    route: 'ReturnedPrescriptions',
    roles: ['doctor'],
    modules,
    countKey: 'returnedPrescriptions',
    isUrgent: true,
    isHiddenAtZero: true,
  },
  {
    key: 'incomingStock',
    icon: PackageOpenIcon,
    route: 'Transfers',
    roles: ['nurse'],
    modules,
    countKey: 'incomingTransfers',
    isHiddenAtZero: true,
  },
  {
    key: 'prescriptionQueue',
    icon: PillIcon,
    route: 'PrescriptionQueue',
    countKey: 'pendingPrescriptions',
    ...pharmacists,
  },
  { key: 'stock', icon: BoxesIcon, route: 'Stock', countKey: 'lowStockItems', isUrgent: true, ...pharmacists },
  { key: 'goodsReceipts', icon: TruckIcon, route: 'GoodsReceipts', ...pharmacists },
  { key: 'transfers', icon: ArrowLeftRightIcon, route: 'Transfers', countKey: 'incomingTransfers', ...pharmacists },
  { key: 'items', icon: TagsIcon, route: 'Items', ...pharmacists },
];
