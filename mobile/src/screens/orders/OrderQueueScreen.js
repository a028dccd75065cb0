import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChoicePills,
  EmptyState,
  Icon,
  List,
  Pill,
  PillRow,
  QueryView,
  Row,
  Screen,
  Text,
  TitleHeader,
  Touchable,
  View,
} from '../../components';
import { tones } from '../../constants/theme';
import { useOrderQueue } from '../../hooks/queries/useOrders';
import { useAccess } from '../../hooks/useAccess';
import { useNow } from '../../hooks/useNow';
import { formatElapsed, formatIdentity, formatLocation, joinDetails } from '../../utils/format';
import { isOpenOrder, summarizeOrder } from '../../utils/results';
import { ORDER_ICONS, OrderStatusChip, UrgentChip } from './chips';

/** The lab's worklist, a ward's open orders, and a doctor's unreviewed results. */
export function OrderQueueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { hasRole } = useAccess();
  const now = useNow();
  const [status, setStatus] = useState(route.params?.status ?? 'open');
  const [kind, setKind] = useState();
  const query = useOrderQueue({ status, kind });
  const statuses = [hasRole('doctor') && 'unreviewed', 'open', 'completed'].filter(Boolean);
  const showsKindFilter = hasRole('labStaff') && (Boolean(kind) || query.data?.kinds.length > 1);

  return (
    <Screen>
      <TitleHeader title={t(hasRole('labStaff') ? 'orders.queue.title' : 'orders.queue.clinicianTitle')}>
        <PillRow>
          <ChoicePills
            options={statuses.map((value) => ({ value, label: t(`orders.queue.${value}.filter`) }))}
            value={status}
            onChange={setStatus}
          />
          {showsKindFilter && <View width={1} height={20} marginHorizontal={2} backgroundColor="$border" />}
          {showsKindFilter &&
            Object.keys(ORDER_ICONS).map((value) => (
              <Pill
                key={value}
                role="checkbox"
                label={t(`orders.kind.${value}`)}
                isSelected={value === kind}
                onPress={() => setKind(value === kind ? undefined : value)}
              />
            ))}
        </PillRow>
      </TitleHeader>
      <QueryView query={query}>
        {({ items, kinds }) => (
          <List
            query={query}
            items={items}
            keyExtractor={(item) => item.order.id}
            extraData={now}
            renderItem={(item) => (
              <QueueRow
                item={item}
                now={now}
                onPress={() => navigation.push('OrderDetail', { orderId: item.order.id })}
              />
            )}
            empty={
              <EmptyState
                icon={status === 'unreviewed' ? CircleCheckIcon : FlaskConicalIcon}
                title={t(`orders.queue.${status}.emptyTitle`)}
                message={t(kinds.length > 0 ? `orders.queue.${status}.emptyMessage` : 'orders.queue.noUnit')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function selectTone(order) {
  if (order.result?.values.some((value) => value.critical)) return tones.critical;
  return order.urgent && isOpenOrder(order) ? tones.danger : tones.info;
}

function QueueRow({ item, now, onPress }) {
  const { order, patient } = item;
  const { title, content } = summarizeOrder(order);
  const tone = selectTone(order);
  const detail = isOpenOrder(order) ? order.note : content;
  return (
    <Touchable
      onPress={onPress}
      flexDirection="row"
      alignItems="flex-start"
      gap={12}
      paddingVertical={13}
      borderBottomWidth={1}
      borderColor="$border"
    >
      <View padding={13} borderRadius="$control" backgroundColor={tone.backgroundColor}>
        <Icon icon={ORDER_ICONS[order.kind]} color={tone.color} />
      </View>
      <View flex={1} gap={2}>
        <Row alignItems="flex-start">
          <Text variant="rowTitle" flex={1}>
            {patient.name}
          </Text>
          <Text variant="caption" paddingTop={3}>
            {formatElapsed(order.completedAt ?? order.orderedAt, now)}
          </Text>
        </Row>
        <Text variant="secondary">{joinDetails(formatIdentity(patient), formatLocation(item))}</Text>
        <Row flexWrap="wrap" gap={6} paddingTop={4}>
          <Text fontFamily="$medium" flexShrink={1}>
            {order.result ? title : order.test}
          </Text>
          {isOpenOrder(order) && <UrgentChip order={order} />}
          {!['ordered', 'resulted'].includes(order.status) && <OrderStatusChip order={order} />}
        </Row>
        {detail ? (
          <Text variant="secondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
