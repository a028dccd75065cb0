export { MedicineSheet } from './MedicineSheet';
export { PickerModal } from './PickerModal';
export { AllergyWarningNotice, MedicineLine, PrescriptionCard, QuantityFigure } from './PrescriptionCard';
export { PrescriptionExportButtons } from './PrescriptionExportButtons';
export { PrescriptionPanel } from './PrescriptionPanel';
export { SuggestionPills } from './SuggestionPills';
