import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorNotice,
  Header,
  List,
  ListRow,
  PatientHeader,
  QueryView,
  Row,
  Screen,
  Text,
  View,
} from '../../components';
import { useOpenChart } from '../../hooks/queries/useChart';
import { usePatientOrders } from '../../hooks/queries/useOrders';
import { formatDateTime, joinDetails } from '../../utils/format';
import { collectOrders, formatRange, getOrderTime, getValueColor, groupByAnalyte } from '../../utils/results';
import { FlagChip, NewChip } from './chips';
import { TrendCard } from './TrendCard';

/** Every value of one analyte across visits. The chart's values paint first, and are all that shows offline. */
export function AnalyteTrendScreen({ navigation, route }) {
  const { patientId, name } = route.params;
  const { t } = useTranslation();
  const chartQuery = useOpenChart(patientId);
  const ordersQuery = usePatientOrders(patientId, { analyte: name });
  const chart = chartQuery.data;
  const analyte =
    chart &&
    groupByAnalyte(collectOrders(chart, ordersQuery.data)).find(
      (candidate) => candidate.name.toLowerCase() === name.toLowerCase(),
    );

  return (
    <Screen>
      {chart ? <PatientHeader patient={chart.patient} allergies={chart.allergies} /> : <Header title={name} />}
      <QueryView query={chartQuery}>
        {() => (
          <List
            query={ordersQuery}
            items={analyte?.entries ?? []}
            keyExtractor={({ order }) => order.id}
            header={
              analyte && (
                <View gap={16} paddingTop={16} paddingBottom={4}>
                  <TrendCard analyte={analyte} graphHeight={180} />
                  {chart.nextCursor && <ErrorNotice error={ordersQuery.error} />}
                  <Text variant="label" role="heading">
                    {t('results.allValues')}
                  </Text>
                </View>
              )
            }
            empty={
              !ordersQuery.isLoading && <EmptyState icon={ChartLineIcon} title={t('results.noValues', { name })} />
            }
            renderItem={({ order, value }) => (
              <ListRow
                title={formatDateTime(getOrderTime(order))}
                subtitle={joinDetails(formatRange(value), order.result.version > 1 && t('results.corrected'))}
                trailing={
                  <Row flexShrink={1} maxWidth="55%" flexWrap="wrap" justifyContent="flex-end">
                    <NewChip orders={[order]} />
                    <Text variant="strong" color={getValueColor(value)}>
                      {value.value}
                    </Text>
                    <FlagChip value={value} />
                  </Row>
                }
                onPress={() => navigation.push('OrderDetail', { patientId, orderId: order.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
