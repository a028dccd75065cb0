import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Pill, Row, showError, showToast, Text, View } from '../../components';
import { useReviewResults } from '../../hooks/queries/useOrders';
import { useAccess } from '../../hooks/useAccess';
import { formatDate } from '../../utils/format';
import { getOrderTime, groupByAnalyte, isFlaggedValue, isNewOrder, selectGraphableEntries } from '../../utils/results';
import { NewChip } from './chips';
import { ResultTable } from './ResultTable';
import { TrendCard } from './TrendCard';

export const COLUMN_COUNT = 3;

/** The results of one test (`orders`, newest first): a graph for a single numeric analyte, and otherwise a table. */
export function TestPanel({ patientId, orders, showsFlaggedOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [offset, setOffset] = useState(0);
  const openOrder = (order) => navigation.push('OrderDetail', { patientId, orderId: order.id });
  const openAnalyte = ({ name }) => navigation.push('AnalyteTrend', { patientId, name });

  const [firstAnalyte, ...otherAnalytes] = groupByAnalyte(orders);
  const isTrend =
    otherAnalytes.length === 0 &&
    orders.length > 1 &&
    selectGraphableEntries(firstAnalyte.entries).length === orders.length;
  const shownOrders = isTrend ? orders.slice(0, 1) : orders.slice(offset, offset + COLUMN_COUNT);
  const hasEarlier = !isTrend && offset + COLUMN_COUNT < orders.length;
  const newOrders = orders.filter(isNewOrder);

  return (
    <View gap={8} paddingBottom={14}>
      {isTrend ? (
        <TrendCard analyte={firstAnalyte} onPress={() => openAnalyte(firstAnalyte)} />
      ) : (
        <ResultTable
          title={orders[0].test}
          orders={[...shownOrders].reverse()}
          analytes={groupByAnalyte(shownOrders).filter(
            ({ entries }) => !showsFlaggedOnly || entries.some(({ value }) => isFlaggedValue(value)),
          )}
          onOpenOrder={openOrder}
          onOpenAnalyte={openAnalyte}
        />
      )}
      {shownOrders.map((order) => (
        <ResultRemarks key={order.id} order={order} />
      ))}
      {(newOrders.length > 0 || hasEarlier || offset > 0) && (
        <Row flexWrap="wrap">
          <NewChip orders={newOrders} />
          {/* A review covers only what the panel shows in full. */}
          {!showsFlaggedOnly && (
            <ReviewPill
              orders={shownOrders.filter((order) => isNewOrder(order) && order.result.imageIds.length === 0)}
            />
          )}
          <View flex={1} />
          {hasEarlier && (
            <Pill
              icon={ChevronLeftIcon}
              label={offset > 0 ? undefined : t('results.earlier')}
              accessibilityLabel={t('results.earlier')}
              onPress={() => setOffset(offset + COLUMN_COUNT - 1)}
            />
          )}
          {offset > 0 && (
            <Pill
              icon={ChevronRightIcon}
              accessibilityLabel={t('results.later')}
              onPress={() => setOffset(offset - COLUMN_COUNT + 1)}
            />
          )}
        </Row>
      )}
    </View>
  );
}

function ResultRemarks({ order }) {
  const { t } = useTranslation();
  const { report, correctionReason } = order.result;
  if (!report && !correctionReason) return null;
  return (
    <Row alignItems="flex-start">
      {correctionReason && <Chip tone="caution" label={t('results.corrected')} />}
      <Text variant="secondary" flex={1} paddingTop={correctionReason ? 3 : 0}>
        {`${formatDate(getOrderTime(order), 'd MMM')}: ${[correctionReason, report].filter(Boolean).join('\n')}`}
      </Text>
    </Row>
  );
}

function ReviewPill({ orders }) {
  const { t } = useTranslation();
  const { hasRole } = useAccess();
  const review = useReviewResults();
  if (orders.length === 0 || !hasRole('doctor')) return null;
  return (
    <Pill
      icon={CheckIcon}
      label={t('results.markReviewed')}
      accessibilityLabel={`${t('results.markReviewed')}: ${orders[0].test}`}
      disabled={review.isPending}
      onPress={() =>
        review.mutate(orders, { onSuccess: () => showToast(t('results.reviewedToast')), onError: showError })
      }
    />
  );
}
