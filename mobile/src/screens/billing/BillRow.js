import { useTranslation } from 'react-i18next';

import { Chip, Row, Text, Touchable, View } from '../../components';
import { isUnsettled } from '../../utils/billing';
import { formatDate, formatInteger, formatTime, getLocalDate, joinDetails } from '../../utils/format';

const STATUS_TONES = { open: 'caution', pending: 'info', paid: 'success', claimed: 'info', cancelled: 'neutral' };

export function BillStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip tone={STATUS_TONES[status]} label={t(`billing.status.${status}`)} />;
}

/** A BillSummary in a list. `statusChips` (props of Chip) replace the chip of its status. */
export function BillRow({ bill, onPress, statusChips }) {
  const { t } = useTranslation();
  const { patient, visit } = bill;
  const instant = bill.settledAt ?? visit.finishedAt ?? visit.openedAt;
  const time = getLocalDate(instant) === getLocalDate() ? formatTime(instant) : formatDate(instant);
  const chips = listChips(t, bill, statusChips);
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
      {chips.length > 0 && (
        <Row flexWrap="wrap" gap={6}>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

/** An open bill has no status chip, because most rows of a queue are open. */
function listChips(t, bill, statusChips) {
  const { status, method, visit, supplementary, unpricedCount } = bill;
  const statusLabel = joinDetails(t(`billing.status.${status}`), status === 'paid' && t(`billing.methods.${method}`));
  return [
    ...(statusChips ?? [status !== 'open' && { tone: STATUS_TONES[status], label: statusLabel }]),
    isUnsettled(bill) &&
      visit.eligibility && {
        tone: visit.eligibility === 'active' ? 'info' : 'caution',
        label: t(`patient.eligibility.${visit.eligibility}`),
      },
    supplementary && { tone: 'neutral', label: t('billing.supplementary') },
    unpricedCount > 0 && { tone: 'warning', label: t('billing.unpricedCount', { count: unpricedCount }) },
  ].filter(Boolean);
}
