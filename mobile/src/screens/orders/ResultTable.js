import { useTranslation } from 'react-i18next';

import { Row, Text, Touchable, View } from '../../components';
import { formatDate, formatDateTime, formatTime, getLocalDate } from '../../utils/format';
import {
  describeValue,
  findValue,
  formatRange,
  formatValue,
  getOrderTime,
  getValueColor,
  isFlaggedValue,
} from '../../utils/results';

const COLUMN_WIDTH = 66;
const hairline = { borderBottomWidth: 1, borderColor: '$border' };

/** Analytes down, and `orders` (oldest first) across. A date opens its order, and a row the analyte's trend. */
export function ResultTable({ title, orders, analytes, onOpenOrder, onOpenAnalyte }) {
  const columnWidth = orders.length === 1 ? 2 * COLUMN_WIDTH : COLUMN_WIDTH;
  return (
    <View>
      <Row gap={0} {...hairline}>
        <Text variant="label" role="heading" flex={1} paddingVertical={4}>
          {title}
        </Text>
        {orders.map((order) => (
          <DateHeading
            key={order.id}
            order={order}
            orders={orders}
            width={columnWidth}
            onPress={() => onOpenOrder(order)}
          />
        ))}
      </Row>
      {analytes.map((analyte) => (
        <AnalyteRow
          key={analyte.name}
          analyte={analyte}
          orders={orders}
          columnWidth={columnWidth}
          onPress={() => onOpenAnalyte(analyte)}
        />
      ))}
    </View>
  );
}

function DateHeading({ order, orders, width, onPress }) {
  const { t } = useTranslation();
  const instant = getOrderTime(order);
  const [date, today] = [getLocalDate(instant), getLocalDate()];
  const sharesDate = orders.some((other) => other !== order && getLocalDate(getOrderTime(other)) === date);
  const detail = sharesDate ? formatTime(instant) : null;
  const year = date.slice(0, 4);
  return (
    <Touchable
      label={`${order.test}, ${formatDateTime(instant)}`}
      onPress={onPress}
      width={width}
      minHeight="$target"
      alignItems="flex-end"
      justifyContent="center"
    >
      <Text variant={order === orders.at(-1) ? 'secondaryStrong' : 'secondary'}>
        {date === today ? t('time.today') : formatDate(instant, 'd MMM')}
      </Text>
      {!today.startsWith(year) && <Text variant="caption">{year}</Text>}
      {detail && <Text variant="caption">{detail}</Text>}
    </Touchable>
  );
}

function AnalyteRow({ analyte, orders, columnWidth, onPress }) {
  const latestValue = analyte.entries[0].value;
  const descriptions = analyte.entries.map(
    ({ order, value }) => `${formatDate(getOrderTime(order))}: ${describeValue(value)}`,
  );
  return (
    <Touchable
      label={[analyte.name, ...descriptions].join('. ')}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      minHeight={52}
      paddingVertical={9}
      {...hairline}
    >
      <View flex={1}>
        <Text>{analyte.name}</Text>
        {(latestValue.range || latestValue.unit) && <Text variant="caption">{formatRange(latestValue)}</Text>}
      </View>
      {orders.map((order) => (
        <ValueCell
          key={order.id}
          value={findValue(order, analyte.name)}
          rowUnit={latestValue.unit}
          width={columnWidth}
        />
      ))}
    </Touchable>
  );
}

function ValueCell({ value, rowUnit, width }) {
  const { t } = useTranslation();
  const isLong = value?.value.length > 6 && width === COLUMN_WIDTH;
  return (
    <View width={width} paddingLeft={4} alignItems="flex-end">
      <Text
        variant={isLong ? 'caption' : undefined}
        textAlign="right"
        fontFamily={value && isFlaggedValue(value) ? '$semibold' : '$body'}
        color={value ? getValueColor(value) : '$textMuted'}
      >
        {value ? formatValue(value) : '–'}
      </Text>
      {value && value.unit !== rowUnit && <Text variant="caption">{value.unit ?? t('results.noUnit')}</Text>}
    </View>
  );
}
