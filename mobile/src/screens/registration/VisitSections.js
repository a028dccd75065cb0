import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DateColumn,
  ListRow,
  ReasonSheet,
  Row,
  Section,
  showToast,
  Text,
  View,
  VisitStatusChip,
} from '../../components';
import { useCancelVisit } from '../../hooks/queries/useRegistration';
import { useAccess } from '../../hooks/useAccess';
import { isVisitActive } from '../../utils/chart';
import { formatDate, formatLocation, formatRecentTime, joinDetails } from '../../utils/format';
import { PayerRow } from '../insurance/PayerRow';

const isOpen = (visit) => isVisitActive(visit) || visit.status === 'awaitingPayment';

export function OpenVisits({ patient, visits }) {
  const { t } = useTranslation();
  const openVisits = visits.filter(isOpen);
  if (openVisits.length === 0) return null;
  return (
    <Section title={t('visits.open', { count: openVisits.length })}>
      {openVisits.map((visit) => (
        <OpenVisitCard key={visit.id} patient={patient} visit={visit} />
      ))}
    </Section>
  );
}

function OpenVisitCard({ patient, visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasRole, hasModule } = useAccess();
  const [isCancelling, setIsCancelling] = useState(false);
  const cancelVisit = useCancelVisit(visit.id);
  const canMove = isVisitActive(visit) && visit.channel === 'inPerson';
  const showsPayerRow = hasRole('clerk') && hasModule('insurance');
  const canCancel = canMove && hasRole('clerk');

  async function submitCancellation(reason) {
    await cancelVisit.mutateAsync(reason);
    showToast(t('visits.cancelled'));
  }

  return (
    <Card gap={10}>
      <View gap={1}>
        <Row alignItems="flex-start">
          <Text variant="heading" flex={1}>
            {formatLocation(visit)}
          </Text>
          <VisitStatusChip status={visit.status} />
        </Row>
        <Text variant="secondary">
          {joinDetails(
            t(visit.channel === 'inPerson' ? `unitKind.${visit.unitKind}` : `visitChannel.${visit.channel}`),
            visit.doctorName ?? t('chart.noDoctor'),
          )}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            t('visits.openedAt', { time: formatRecentTime(visit.openedAt) }),
            !showsPayerRow && t(`payer.${visit.payer}`),
          )}
        </Text>
      </View>
      {showsPayerRow && <PayerRow visit={visit} {...(!canMove && { borderBottomWidth: 0, paddingBottom: 0 })} />}
      {canMove && (
        <Row alignItems="stretch">
          {canCancel && (
            <Button
              variant="outline"
              flex={1}
              minHeight="$target"
              label={t('visits.cancel')}
              onPress={() => setIsCancelling(true)}
            />
          )}
          <Button
            variant="outline"
            flex={1}
            minHeight="$target"
            label={t('move.title')}
            onPress={() => navigation.navigate('MoveVisit', { patientId: patient.id, visitId: visit.id })}
          />
        </Row>
      )}
      {isCancelling && (
        <ReasonSheet
          title={t('visits.cancelTitle')}
          subtitle={joinDetails(patient.name, formatLocation(visit))}
          suggestions={['left', 'mistake', 'rescheduled'].map((key) => t(`visits.cancelReasons.${key}`))}
          submitLabel={t('visits.cancel')}
          submitVariant="accent"
          onSubmit={submitCancellation}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Card>
  );
}

export function EarlierVisits({ visits, visitCount }) {
  const { t } = useTranslation();
  const earlierVisits = visits.filter((visit) => !isOpen(visit));
  if (earlierVisits.length === 0) return null;
  return (
    <Section
      title={t('visits.earlier')}
      trailing={visitCount > visits.length ? t('visits.total', { visitCount }) : undefined}
      gap={0}
    >
      {earlierVisits.map((visit) => (
        <ListRow
          key={visit.id}
          leading={
            <DateColumn label={formatDate(visit.openedAt, 'd MMM')} caption={formatDate(visit.openedAt, 'yyyy')} />
          }
          title={visit.unitName}
          subtitle={visit.cancelReason ?? joinDetails(visit.doctorName, t(`payer.${visit.payer}`))}
          trailing={<VisitStatusChip status={visit.status} />}
        />
      ))}
    </Section>
  );
}
