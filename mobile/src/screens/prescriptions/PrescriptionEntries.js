import PillIcon from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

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
