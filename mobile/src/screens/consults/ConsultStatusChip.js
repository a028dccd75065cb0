import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { useNow } from '../../hooks/useNow';
import { getSlotEnd } from '../../utils/consult';

const STATUS_TONES = {
  booked: 'info',
  waiting: 'caution',
  overdue: 'warning',
  live: 'success',
  ended: 'neutral',
  noShow: 'warning',
  cancelled: 'neutral',
};

function getDisplayStatus(consult, participant, now) {
  if (consult.status !== 'booked' || participant !== 'doctor') return consult.status;
  if (getSlotEnd(consult) < now) return 'overdue';
  return consult.patientJoinedAt ? 'waiting' : 'booked';
}

/** The doctor also sees when the patient is waiting, and when a slot has passed without a start. */
export function ConsultStatusChip({ consult, participant }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(consult, participant, useNow());
  return (
    <Chip tone={STATUS_TONES[status]} label={`${status === 'live' ? '• ' : ''}${t(`consults.status.${status}`)}`} />
  );
}
