import { useTranslation } from 'react-i18next';

import { Card, Divider, Row, Text, View } from '../../components';
import { describeBatch } from '../../utils/expiry';
import { formatMoney } from '../../utils/format';
import { formatQuantity } from '../../utils/prescription';

/** A goods receipt or a transfer with its batches. `children` go under them. */
export function StockDocumentCard({ title, subtitle, trailing, lines, children }) {
  const { t } = useTranslation();
  return (
    <Card gap={10} marginTop={10}>
      <Row alignItems="flex-start">
        <View flex={1} gap={1}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        {trailing}
      </Row>
      <Divider />
      {lines.map((line, index) => (
        <Row key={index} alignItems="flex-start">
          <View flex={1}>
            <Text fontFamily="$medium">{line.itemName}</Text>
            <Text variant="secondary">{describeBatch(line)}</Text>
          </View>
          <View alignItems="flex-end">
            <Text variant="strong">{formatQuantity(line.qty, line.unit)}</Text>
            {line.unitCost !== undefined && (
              <Text variant="secondary">{t('stock.costEach', { amount: formatMoney(line.unitCost) })}</Text>
            )}
          </View>
        </Row>
      ))}
      {children}
    </Card>
  );
}
