import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Chip,
  DetailRow,
  Header,
  IconButton,
  ListRow,
  Notice,
  PatientHeader,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Section,
  Text,
  View,
} from '../../components';
import { CLINICIANS } from '../../constants/roles';
import { useChart } from '../../hooks/queries/useChart';
import { useOrderRecord } from '../../hooks/queries/useOrders';
import { useAccess } from '../../hooks/useAccess';
import { formatDateTime, formatLocation, formatRecentTime, joinDetails } from '../../utils/format';
import { collectOrders, formatRange, getOrderTime, isOpenOrder } from '../../utils/results';
import { NewChip, OrderStatusChip, UrgentChip } from './chips';
import { OrderActions } from './OrderActions';
import { PreviousValue, ResultContent } from './ResultContent';

/** Until the order's own request succeeds, shows the copy in the patient's cached chart, so that it is readable offline. */
function useOrderRecordOrChartCopy({ orderId, patientId }) {
  const query = useOrderRecord(orderId);
  const { data: chart, dataUpdatedAt } = useChart(patientId, { enabled: false });
  const order = chart && dataUpdatedAt > query.dataUpdatedAt && collectOrders(chart).find(({ id }) => id === orderId);
  if (!order) return query;
  return {
    ...query,
    dataUpdatedAt,
    data: { earlierResults: [], ...query.data, order, patient: chart.patient, allergies: chart.allergies },
  };
}

export function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isClinician = useAccess().hasRole(...CLINICIANS);
  const query = useOrderRecordOrChartCopy(route.params);
  const { patient, allergies, order, unitName } = query.data ?? {};
  const canOpenChart = isClinician && !route.params.patientId;

  return (
    <Screen>
      {patient ? (
        <PatientHeader
          patient={patient}
          allergies={allergies}
          detail={unitName && formatLocation(query.data)}
          trailing={
            canOpenChart && (
              <IconButton
                isOutlined
                icon={ClipboardListIcon}
                label={t('orders.openChart')}
                onPress={() => navigation.push('Chart', { patientId: patient.id, visitId: order.visitId })}
              />
            )
          }
        />
      ) : (
        <Header title={t('orders.order')} />
      )}
      <QueryView query={query}>
        {(record) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <OrderHeading order={order} />
              {order.result && (
                <ResultContent
                  record={record}
                  result={order.result}
                  previousOrder={record.previousOrder}
                  onOpenAnalyte={
                    isClinician ? (name) => navigation.push('AnalyteTrend', { patientId: patient.id, name }) : undefined
                  }
                />
              )}
              {order.note && (
                <Section title={t('orders.doctorNote')}>
                  <Text>{order.note}</Text>
                </Section>
              )}
              {isOpenOrder(order) && record.analytes?.length > 0 && <ExpectedAnalytes record={record} />}
              <OrderSteps order={order} />
              {record.earlierResults.map((result) => (
                <EarlierVersion key={result.version} record={record} result={result} />
              ))}
            </ScrollContent>
            <OrderActions record={record} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function OrderHeading({ order }) {
  const { t } = useTranslation();
  return (
    <View gap={10}>
      <View>
        <Text variant="title" role="heading">
          {order.test}
        </Text>
        <Text variant="secondary">{joinDetails(order.category, formatDateTime(getOrderTime(order)))}</Text>
      </View>
      <Row flexWrap="wrap" gap={6}>
        <OrderStatusChip order={order} />
        <NewChip orders={[order]} />
        {order.reviewedAt && <Chip label={t('orders.steps.reviewed')} />}
        <UrgentChip order={order} />
      </Row>
      {order.stopReason && (
        <Notice tone={order.status === 'rejected' ? 'danger' : 'neutral'} message={order.stopReason} />
      )}
      {order.result?.correctionReason && (
        <Notice tone="caution" message={t('results.correctedBecause', { reason: order.result.correctionReason })} />
      )}
    </View>
  );
}

function ExpectedAnalytes({ record: { analytes, previousOrder } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('orders.toMeasure')} gap={0}>
      {analytes.map((analyte) => (
        <ListRow key={analyte.name} title={analyte.name} subtitle={formatRange(analyte)}>
          <PreviousValue previousOrder={previousOrder} row={analyte} />
        </ListRow>
      ))}
    </Section>
  );
}

function OrderSteps({ order }) {
  const { t } = useTranslation();
  const steps = [
    ['ordered', order.orderedAt, order.orderedByName],
    ['started', order.startedAt !== order.completedAt && order.startedAt],
    [
      order.result?.version > 1 ? 'corrected' : order.status,
      order.completedAt,
      order.result?.enteredByName ?? order.stoppedByName,
    ],
    ['reviewed', order.reviewedAt, order.reviewedByName],
  ].filter(([, instant]) => instant);
  return (
    <Section title={t('orders.progress')} gap={0}>
      {steps.map(([key, instant, name]) => (
        <DetailRow key={key} label={t(`orders.steps.${key}`)} value={joinDetails(name, formatRecentTime(instant))} />
      ))}
    </Section>
  );
}

function EarlierVersion({ record, result }) {
  const { t } = useTranslation();
  return (
    <Card gap={12} borderStyle="dashed" borderColor="$borderStrong" backgroundColor="$background">
      <View>
        <Text variant="strong" role="heading">
          {t('results.replacedVersion', { version: result.version })}
        </Text>
        <Text variant="secondary">
          {joinDetails(result.enteredByName, formatDateTime(result.enteredAt), result.correctionReason)}
        </Text>
      </View>
      <ResultContent record={record} result={result} />
    </Card>
  );
}
