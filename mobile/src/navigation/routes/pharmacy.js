import { CLINICIANS } from '../../constants/roles';
import { DispenseScreen } from '../../screens/pharmacy/DispenseScreen';
import { GoodsReceiptFormScreen } from '../../screens/pharmacy/GoodsReceiptFormScreen';
import { GoodsReceiptsScreen } from '../../screens/pharmacy/GoodsReceiptsScreen';
import { ItemsScreen } from '../../screens/pharmacy/ItemsScreen';
import { ItemStockScreen } from '../../screens/pharmacy/ItemStockScreen';
import { OutsidePrescriptionScreen } from '../../screens/pharmacy/OutsidePrescriptionScreen';
import { PrescriptionQueueScreen } from '../../screens/pharmacy/PrescriptionQueueScreen';
import { StockScreen } from '../../screens/pharmacy/StockScreen';
import { TransferFormScreen } from '../../screens/pharmacy/TransferFormScreen';
import { TransfersScreen } from '../../screens/pharmacy/TransfersScreen';
import { PrescribeScreen } from '../../screens/prescriptions/PrescribeScreen';
import { PrescriptionScreen } from '../../screens/prescriptions/PrescriptionScreen';
import { ReturnedPrescriptionsScreen } from '../../screens/prescriptions/ReturnedPrescriptionsScreen';

const VISIT_PATH = 'patients/:patientId/visits/:visitId';
const modules = ['pharmacy'];
const pharmacists = { roles: ['pharmacist'], modules };

export const pharmacyRoutes = [
  { name: 'Prescribe', component: PrescribeScreen, path: `${VISIT_PATH}/prescribe`, roles: ['doctor'] },
  {
    name: 'Prescription',
    component: PrescriptionScreen,
    path: `${VISIT_PATH}/prescriptions/:prescriptionId`,
    roles: CLINICIANS,
  },
  {
    name: 'ReturnedPrescriptions',
    component: ReturnedPrescriptionsScreen,
    path: 'returned-prescriptions',
    roles: ['doctor'],
    modules,
  },
  { name: 'PrescriptionQueue', component: PrescriptionQueueScreen, path: 'prescriptions', ...pharmacists },
  { name: 'Dispense', component: DispenseScreen, path: 'prescriptions/:prescriptionId', ...pharmacists },
  {
    name: 'OutsidePrescription',
    component: OutsidePrescriptionScreen,
    path: 'outside-prescription',
    isModal: true,
    ...pharmacists,
  },
  { name: 'Stock', component: StockScreen, path: 'stock', ...pharmacists },
  { name: 'Items', component: ItemsScreen, path: 'items', ...pharmacists },
  { name: 'ItemStock', component: ItemStockScreen, path: 'items/:itemId', ...pharmacists },
  { name: 'GoodsReceipts', component: GoodsReceiptsScreen, path: 'goods-receipts', ...pharmacists },
  {
    name: 'GoodsReceiptForm',
    component: GoodsReceiptFormScreen,
    path: 'goods-receipts/new',
    isModal: true,
    ...pharmacists,
  },
  { name: 'Transfers', component: TransfersScreen, path: 'transfers', roles: ['pharmacist', 'nurse'], modules },
  { name: 'TransferForm', component: TransferFormScreen, path: 'transfers/new', isModal: true, ...pharmacists },
];
