import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Text, Touchable, View } from '../../components';
import { formatDate, joinDetails } from '../../utils/format';
import { formatRange, getOrderTime, selectGraphableEntries } from '../../utils/results';
import { FlagChip } from './chips';
import { TrendGraph } from './TrendGraph';

/** An analyte's latest value, or the touched one, over its graph. `onPress` makes the heading a button. */
export function TrendCard({ analyte, graphHeight, onPress }) {
  const { t } = useTranslation();
  const [selectedOrderId, setSelectedOrderId] = useState(null);
  const graphableEntries = selectGraphableEntries(analyte.entries);
  const omittedCount = analyte.entries.length - graphableEntries.length;
  const { order, value } = analyte.entries.find((entry) => entry.order.id === selectedOrderId) ?? analyte.entries[0];
  const Heading = onPress ? Touchable : View;

  return (
    <Card gap={4}>
      <Heading flexDirection="row" alignItems="center" gap={8} minHeight="$target" {...(onPress && { onPress })}>
        <View flex={1}>
          <Text variant="strong">{analyte.name}</Text>
          <Text variant="caption">{joinDetails(formatRange(value), formatDate(getOrderTime(order)))}</Text>
        </View>
        <Row flexShrink={1} maxWidth="60%" flexWrap="wrap" justifyContent="flex-end">
          <Text variant="figure">{value.value}</Text>
          <FlagChip value={value} />
        </Row>
      </Heading>
      {graphableEntries.length > 1 && (
        <>
          <TrendGraph
            entries={graphableEntries}
            height={graphHeight}
            selectedOrderId={selectedOrderId}
            onSelect={setSelectedOrderId}
          />
          {omittedCount > 0 && <Text variant="caption">{t('results.notGraphed', { count: omittedCount })}</Text>}
        </>
      )}
    </Card>
  );
}
