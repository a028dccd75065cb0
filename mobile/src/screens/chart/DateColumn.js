import { Text, View } from '../../components';
import { formatDate } from '../../utils/format';

/** The day and month of `instant` over its year, at the start of a timeline row. */
export function DateColumn({ instant, ...style }) {
  return (
    <View width={60} alignItems="flex-end" {...style}>
      <Text variant="heading" fontSize={16} lineHeight={22} textAlign="right">
        {formatDate(instant, 'd MMM')}
      </Text>
      <Text variant="caption">{formatDate(instant, 'yyyy')}</Text>
    </View>
  );
}
