import { useTranslation } from 'react-i18next';

import { Chip, InsuranceChip, Row, Text, Touchable, View } from '../../components';
import { isUnsettled } from '../../utils/billing';
import { formatInteger, formatRecentTime, joinDetails } from '../../utils/format';

const STATUS_TONES = { open: 'caution', pending: 'info', paid: 'success', claimed: 'info', cancelled: 'neutral' };

export function BillStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip tone={STATUS_TONES[status]} label={t(`billing.status.${status}`)} />;
}

/** A BillSummary in a list. `children` replace its chips. */
export function BillRow({ bill, onPress, children }) {
  const { t } = useTranslation();
  const { patient, visit } = bill;
  const time = formatRecentTime(bill.settledAt ?? visit.finishedAt ?? visit.openedAt);
  return (
    <Touchable onPress={onPress} gap={6} paddingVertical={12} borderBottomWidth={1} borderColor="$border">
      <Row alignItems="flex-start" gap={12}>
        <View flex={1} gap={1}>
          <Text variant="rowTitle">{patient.name}</Text>
          <Text variant="secondary">{joinDetails(t('patient.mrn', { mrn: patient.mrn }), visit.unitName)}</Text>
        </View>
        <View alignItems="flex-end" gap={1}>
          <Text variant="figure" fontSize={18} lineHeight={22}>
            {formatInteger(bill.total)}
          </Text>
          <Text variant="secondary">{time}</Text>
        </View>
      </Row>
      <Row flexWrap="wrap" gap={6}>
        {children ?? <BillChips bill={bill} />}
      </Row>
    </Touchable>
  );
}

function BillChips({ bill }) {
  const { t } = useTranslation();
  return (
    <>
      {bill.status === 'paid' ? (
        <Chip tone="success" label={joinDetails(t('billing.status.paid'), t(`billing.methods.${bill.method}`))} />
      ) : (
        <BillStatusChip status={bill.status} />
      )}
      {isUnsettled(bill) && <InsuranceChip visit={bill.visit} />}
      {bill.supplementary && <Chip tone="neutral" label={t('billing.supplementary')} />}
      {bill.unpricedCount > 0 && (
        <Chip tone="warning" label={t('billing.unpricedCount', { count: bill.unpricedCount })} />
      )}
    </>
  );
}
