import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ListRow, Row, Text, TextButton, View } from '../../components';
import { isUnsettled } from '../../utils/billing';
import { formatInteger, formatMoney, joinDetails } from '../../utils/format';
import { AddLineSheet, LineSheet } from './LineSheets';

/** The total under `label`, and the lines, which can be edited while the bill is unsettled. */
export function BillLines({ bill, label }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedLine, setSelectedLine] = useState(null);
  return (
    <View>
      <Row justifyContent="space-between">
        <Text variant="label" flexShrink={1}>
          {joinDetails(label, bill.supplementary && t('billing.supplementary'))}
        </Text>
        {isUnsettled(bill) && <TextButton label={t('billing.addLine')} onPress={() => setIsAdding(true)} />}
      </Row>
      <Text variant="display" marginTop={2}>
        {formatMoney(bill.total)}
      </Text>
      {bill.lines.length === 0 && (
        <Text color="$textSecondary" paddingTop={8}>
          {t('billing.noLines')}
        </Text>
      )}
      {bill.lines.map((line) => (
        <LineRow
          key={line.id}
          line={line}
          onPress={isUnsettled(bill) && !line.voided ? () => setSelectedLine(line) : undefined}
        />
      ))}
      {isAdding && <AddLineSheet bill={bill} onClose={() => setIsAdding(false)} />}
      {selectedLine && <LineSheet line={selectedLine} onClose={() => setSelectedLine(null)} />}
    </View>
  );
}

function LineRow({ line, onPress }) {
  const { t } = useTranslation();
  const isPriced = line.unitPrice !== undefined;
  const voidedStyle = line.voided && { color: '$textMuted', textDecorationLine: 'line-through' };
  const quantityText =
    line.quantity > 1 && `${formatInteger(line.quantity)} × ${isPriced ? formatInteger(line.unitPrice) : '?'}`;
  const amount =
    isPriced || line.voided ? (
      <Text {...voidedStyle}>{isPriced ? formatInteger(line.amount) : ''}</Text>
    ) : (
      <Chip tone="warning" label={t('billing.setPrice')} />
    );
  return (
    <ListRow
      title={<Text {...voidedStyle}>{line.desc}</Text>}
      subtitle={joinDetails(line.reason ?? t(`billing.kinds.${line.kind}`), quantityText)}
      trailing={amount}
      paddingVertical={10}
      onPress={onPress}
    >
      {line.voidReason && (
        <Text variant="secondary" color={line.voided ? '$textSecondary' : '$warning'}>
          {t(line.voided ? 'billing.voidedBecause' : 'billing.cancelledAfterSettlement', { reason: line.voidReason })}
        </Text>
      )}
    </ListRow>
  );
}
