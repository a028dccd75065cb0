import PillIcon from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useOpenPrescription } from './useOpenPrescription';

/**
 * Points to a draft or returned prescription of `record`, which the patient would otherwise leave without.
 * `onOpen` runs before the prescription opens, so that a sheet can close.
 */
export function UnsentPrescriptionNotice({ record, onOpen }) {
  const { t } = useTranslation();
  const openPrescription = useOpenPrescription(record.visit.patientId);
  const prescription = record.prescriptions.find(({ status }) => status === 'draft' || status === 'returned');
  if (!prescription) return null;
  return (
    <Notice
      tone="caution"
      icon={PillIcon}
      message={t(`prescription.unsent.${prescription.status}`)}
      actionLabel={t('common.view')}
      onPress={() => {
        onOpen?.();
        openPrescription(prescription);
      }}
    />
  );
}
