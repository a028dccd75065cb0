import PillIcon from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { joinDetails } from '../../utils/format';
import { getDisplayStatus, joinMedicineNames } from '../../utils/prescription';
import { TimelineEntry } from '../chart/TimelineEntry';
import { useOpenPrescription } from './useOpenPrescription';

/** A visit's prescriptions as rows of its timeline. */
export function PrescriptionEntries({ record }) {
  const { t } = useTranslation();
  const openPrescription = useOpenPrescription(record.visit.patientId);
  return record.prescriptions.map((prescription) => (
    <TimelineEntry
      key={prescription.id}
      icon={PillIcon}
      iconColor={prescription.status === 'returned' ? '$danger' : undefined}
      title={joinDetails(
        t('chart.medicineCount', { count: prescription.items.length }),
        t(`prescription.status.${getDisplayStatus(prescription)}`).toLowerCase(),
      )}
      detail={joinMedicineNames(prescription)}
      onPress={() => openPrescription(prescription)}
    />
  ));
}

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
