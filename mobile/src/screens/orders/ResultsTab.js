import { useNavigation } from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoicePills, EmptyState, ErrorNotice, Footer, List, Notice, PillRow, View } from '../../components';
import { usePatientOrders } from '../../hooks/queries/useOrders';
import { formatRecentTime } from '../../utils/format';
import { collectOrders } from '../../utils/results';
import { useChartContext } from '../chart/ChartContext';
import { ListHeading } from './ListHeading';
import { ReportRow } from './ReportRow';
import { buildResultItems, RESULT_FILTERS } from './resultItems';
import { TestPanel } from './TestPanel';
import { useOrderTestsAction } from './useOrderTestsAction';

/** Paints from the chart's own request. Results beyond those that it carries load on demand. */
export function ResultsTab() {
  const { t } = useTranslation();
  const { chart, activeRecord, query } = useChartContext();
  const patientId = chart.patient.id;
  const [filter, setFilter] = useState('all');
  const [showsEarlier, setShowsEarlier] = useState(false);
  const earlierQuery = usePatientOrders(patientId, { enabled: showsEarlier });
  const earlierOrders = showsEarlier ? earlierQuery.data : undefined;
  const items = useMemo(
    () => buildResultItems(collectOrders(chart, earlierOrders), filter),
    [chart, earlierOrders, filter],
  );
  const orderAction = useOrderTestsAction(activeRecord?.visit);
  const canLoadEarlier = query.hasNextPage && (!earlierOrders || earlierQuery.hasNextPage);

  function renderItem({ type, id, order, orders }) {
    if (type === 'heading') return <ListHeading title={t(`results.headings.${id}`)} />;
    if (type === 'notice') return <OrderNotice patientId={patientId} order={order} />;
    if (type === 'report') return <ReportRow patientId={patientId} order={order} />;
    // The key resets a recycled panel's column offset and touched point.
    return <TestPanel key={id} patientId={patientId} orders={orders} showsFlaggedOnly={filter === 'outOfRange'} />;
  }

  return (
    <View flex={1}>
      <View paddingHorizontal="$screen" paddingTop={8} paddingBottom={4}>
        <PillRow>
          <ChoicePills
            options={RESULT_FILTERS.map((value) => ({ value, label: t(`results.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </PillRow>
      </View>
      <List
        query={query}
        items={items}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onEndReached={undefined}
        empty={
          <EmptyState
            icon={FlaskConicalIcon}
            title={t(`results.empty.${filter}`)}
            message={filter === 'all' ? t('results.emptyMessage') : undefined}
          />
        }
        ListFooterComponent={
          canLoadEarlier ? (
            <View gap={8} paddingTop={16}>
              <ErrorNotice error={earlierQuery.error} />
              <Button
                variant="outline"
                label={t('results.loadEarlier')}
                isLoading={earlierQuery.isFetching}
                onPress={() => (showsEarlier ? earlierQuery.fetchNextPage() : setShowsEarlier(true))}
              />
            </View>
          ) : null
        }
      />
      {orderAction && (
        <Footer isAboveTabBar>
          <Button icon={PlusIcon} {...orderAction} />
        </Footer>
      )}
    </View>
  );
}

function OrderNotice({ patientId, order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRejected = order.status === 'rejected';
  return (
    <View paddingBottom={6}>
      <Notice
        tone={isRejected ? 'danger' : 'caution'}
        icon={isRejected ? undefined : ClockIcon}
        message={t(`orders.notice.${order.status}`, {
          test: order.test,
          time: formatRecentTime(order.orderedAt),
          reason: order.stopReason,
        })}
        onPress={() => navigation.push('OrderDetail', { patientId, orderId: order.id })}
      />
    </View>
  );
}
