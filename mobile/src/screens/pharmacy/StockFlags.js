import { useTranslation } from 'react-i18next';

import { Chip, Row } from '../../components';
import { formatExpiry } from '../../utils/expiry';
import { formatInteger } from '../../utils/format';

/** The warnings and the quantities in transit of one item at one location. */
export function StockFlags({ level: { item, belowMinimum, expiredQty, incomingQty, outgoingQty, batches } }) {
  const { t } = useTranslation();
  const expiringBatch = batches.find(({ state, qty }) => state === 'expiring' && qty > 0);
  const flags = [
    belowMinimum && { tone: 'warning', label: t('stock.belowMinimum', { qty: formatInteger(item.minStock) }) },
    expiredQty > 0 && { tone: 'danger', label: t('stock.expiredQty', { qty: formatInteger(expiredQty) }) },
    expiringBatch && {
      tone: 'caution',
      label: t('stock.expiringQty', {
        qty: formatInteger(expiringBatch.qty),
        expiry: formatExpiry(expiringBatch.expiry),
      }),
    },
    incomingQty > 0 && { tone: 'info', label: t('stock.incomingQty', { qty: formatInteger(incomingQty) }) },
    outgoingQty > 0 && { tone: 'info', label: t('stock.outgoingQty', { qty: formatInteger(outgoingQty) }) },
  ].filter(Boolean);
  if (flags.length === 0) return null;
  return (
    <Row flexWrap="wrap" gap={6} marginTop={5}>
      {flags.map((flag) => (
        <Chip key={flag.label} {...flag} />
      ))}
    </Row>
  );
}
