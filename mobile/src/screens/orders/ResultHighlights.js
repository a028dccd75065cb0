import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Row, Section, Sparkline, Text, TextButton, View } from '../../components';
import { formatDate, joinDetails } from '../../utils/format';
import {
  collectOrders,
  formatRange,
  getOrderTime,
  getValueColor,
  groupByAnalyte,
  isFlaggedValue,
  isNewOrder,
  selectGraphableEntries,
  summarizeOrder,
} from '../../utils/results';
import { FlagChip, OrderStatusChip } from './chips';

const MAX_ROW_COUNT = 4;
const SPARKLINE_POINT_COUNT = 6;

/**
 * Splits a chart's results into rows `{ order, entries? }`, critical values first. `newRows` has each analyte whose
 * latest value is new and flagged, then every other new order. `reviewedRows` has the other flagged latest values.
 */
function selectHighlights(chart) {
  const orders = collectOrders(chart);
  const flaggedRows = groupByAnalyte(orders)
    .filter(({ entries }) => isFlaggedValue(entries[0].value))
    .map(({ entries }) => ({ order: entries[0].order, entries }))
    .sort((a, b) => b.entries[0].value.critical - a.entries[0].value.critical);
  const otherNewRows = orders
    .filter((order) => isNewOrder(order) && !flaggedRows.some((row) => row.order === order))
    .map((order) => ({ order }));
  return {
    newRows: [...flaggedRows.filter(({ order }) => isNewOrder(order)), ...otherNewRows],
    reviewedRows: flaggedRows.filter(({ order }) => !isNewOrder(order)),
  };
}

/** The Summary tab's new results, and the latest values that were reviewed but are out of range. */
export function ResultHighlights({ chart }) {
  const { t } = useTranslation();
  const { newRows, reviewedRows } = useMemo(() => selectHighlights(chart), [chart]);
  return (
    <>
      <HighlightSection title={t('results.newResults')} patientId={chart.patient.id} rows={newRows} showsLink />
      <HighlightSection
        title={t('results.stillOutOfRange')}
        patientId={chart.patient.id}
        rows={reviewedRows}
        showsDate
        showsLink={newRows.length === 0}
      />
    </>
  );
}

function HighlightSection({ title, patientId, rows, showsDate, showsLink }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (rows.length === 0) return null;

  const hiddenCount = rows.length - MAX_ROW_COUNT;
  const openOrder = (order) => navigation.push('OrderDetail', { patientId, orderId: order.id });
  return (
    <Section
      title={title}
      gap={0}
      trailing={
        (showsLink || hiddenCount > 0) && (
          <TextButton
            label={hiddenCount > 0 ? t('results.moreCount', { count: hiddenCount }) : t('results.allResults')}
            color="$textSecondary"
            onPress={() => navigation.navigate('Results')}
          />
        )
      }
    >
      {rows.slice(0, MAX_ROW_COUNT).map(({ order, entries }) =>
        entries ? (
          <AnalyteRow
            key={entries[0].value.name}
            entries={entries}
            showsDate={showsDate}
            onPress={() => openOrder(order)}
          />
        ) : (
          <ListRow
            key={order.id}
            paddingVertical={8}
            title={order.result ? summarizeOrder(order).title : order.test}
            trailing={order.result ? undefined : <OrderStatusChip order={order} />}
            onPress={() => openOrder(order)}
          >
            <Text variant="secondary" numberOfLines={2}>
              {summarizeOrder(order).content}
            </Text>
          </ListRow>
        ),
      )}
    </Section>
  );
}

function AnalyteRow({ entries, showsDate, onPress }) {
  const { order, value } = entries[0];
  const numbers = value.number === undefined ? [] : selectGraphableEntries(entries).map((entry) => entry.value.number);
  return (
    <ListRow
      paddingVertical={8}
      title={value.name}
      subtitle={joinDetails(formatRange(value), showsDate && formatDate(getOrderTime(order)))}
      onPress={onPress}
      trailing={
        <Row flexShrink={1} maxWidth="60%">
          {numbers.length > 1 && (
            <View width={48}>
              <Sparkline
                values={numbers.slice(-SPARKLINE_POINT_COUNT)}
                color={getValueColor(value)}
                minSpan={Math.abs(value.number) / 10}
              />
            </View>
          )}
          <Text variant="strong" flexShrink={1}>
            {value.value}
          </Text>
          <FlagChip value={value} />
        </Row>
      }
    />
  );
}
