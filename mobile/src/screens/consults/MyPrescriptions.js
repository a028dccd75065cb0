import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PillIcon from 'lucide-react-native/icons/pill';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Icon, Row, ScrollContent, showError, StaleDataNotice, Text, View } from '../../components';
import { PrescriptionCard } from '../../components/prescriptions';
import { tones } from '../../constants/theme';
import { useShareMyPrescription } from '../../hooks/queries/useConsultRoom';
import { formatDate } from '../../utils/format';
import { getDisplayStatus, isInEffect } from '../../utils/prescription';

const STATUS_STYLES = {
  submitted: { tone: 'success', icon: MapPinIcon },
  issued: { tone: 'info', icon: MapPinIcon },
  returned: { tone: 'caution', icon: ClockIcon },
  dispensed: { tone: 'success', icon: CircleCheckIcon },
  cancelled: { tone: 'danger', icon: CircleXIcon },
};

function PrescriptionWithDirections({ room, prescription }) {
  const { t } = useTranslation();
  const { consult, facilityAddress } = room;
  const sharePdf = useShareMyPrescription(room, prescription);
  const status = getDisplayStatus(prescription);
  const { tone, icon } = STATUS_STYLES[status];
  const { color, backgroundColor } = tones[tone];
  const hasOutsideLines = status === 'submitted' && prescription.items.some(({ itemId }) => !itemId);

  return (
    <View gap={10}>
      <View gap={6} padding={16} borderRadius="$card" backgroundColor={backgroundColor}>
        <Row>
          <Icon icon={icon} color={color} />
          <Text variant="heading" role="heading" color={color} flex={1}>
            {t(`consults.prescription.state.${status}.title`)}
          </Text>
        </Row>
        <Text>
          {t(`consults.prescription.state.${status}.message`, {
            facility: consult.facilityName,
            location: [consult.facilityName, facilityAddress].filter(Boolean).join(', '),
            mrn: consult.patient.mrn,
            date: formatDate(prescription.resolvedAt ?? prescription.writtenAt, undefined, consult.timeZone),
          })}
        </Text>
        {hasOutsideLines && <Text>{t('consults.prescription.partlyElsewhere')}</Text>}
      </View>
      <PrescriptionCard prescription={prescription} timeZone={consult.timeZone} />
      {isInEffect(prescription) && (
        <Button
          variant="outline"
          icon={ShareIcon}
          label={t('consults.prescription.share')}
          isLoading={sharePdf.isPending}
          onPress={() => sharePdf.mutate(undefined, { onError: showError })}
        />
      )}
    </View>
  );
}

/** The patient's view of the prescriptions in a `useConsultRoom` query: each one's status and where to collect it. */
export function MyPrescriptions({ query }) {
  const { t } = useTranslation();
  const room = query.data;
  return (
    <>
      <StaleDataNotice query={query} />
      <ScrollContent gap={28} onRefresh={query.refetch}>
        {room.prescriptions.length === 0 && (
          <EmptyState
            icon={PillIcon}
            title={t('consults.prescription.noneTitle')}
            message={t('consults.prescription.noneMessage')}
          />
        )}
        {room.prescriptions.map((prescription) => (
          <PrescriptionWithDirections key={prescription.id} room={room} prescription={prescription} />
        ))}
      </ScrollContent>
    </>
  );
}
