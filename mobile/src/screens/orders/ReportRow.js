import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';

import { Icon, ListRow, Row, Text, View } from '../../components';
import { formatDate } from '../../utils/format';
import { getOrderTime, summarizeOrder } from '../../utils/results';
import { NewChip, ORDER_ICONS } from './chips';

/** A result that has a report or images, which opens in full. */
export function ReportRow({ patientId, order }) {
  const navigation = useNavigation();
  const { content } = summarizeOrder(order);
  return (
    <ListRow
      title={
        <>
          <Text variant="strong">{order.test}</Text> <Text variant="secondary">{formatDate(getOrderTime(order))}</Text>
        </>
      }
      leading={
        <View padding={14} borderRadius="$control" backgroundColor="$infoBackground">
          <Icon icon={order.result.imageIds.length > 0 ? ImageIcon : ORDER_ICONS[order.kind]} color="$info" />
        </View>
      }
      onPress={() => navigation.push('OrderDetail', { patientId, orderId: order.id })}
    >
      <Row>
        <NewChip orders={[order]} />
        <Text variant="secondary" flex={1} numberOfLines={2}>
          {content}
        </Text>
      </Row>
    </ListRow>
  );
}
