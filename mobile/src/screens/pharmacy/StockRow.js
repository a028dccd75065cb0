import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { QuantityFigure } from '../../components/prescriptions';
import { describeBatch } from '../../utils/expiry';
import { joinDetails } from '../../utils/format';
import { StockFlags } from './StockFlags';

/** An item's usable quantity at one location, with the batch that leaves next. */
export function StockRow({ level, ...rowProps }) {
  const { t } = useTranslation();
  const [nextBatch, ...laterBatches] = level.batches.filter(({ state }) => state !== 'expired');
  return (
    <ListRow
      title={level.item.name}
      subtitle={
        nextBatch
          ? joinDetails(
              describeBatch(nextBatch),
              laterBatches.length > 0 && t('stock.moreBatches', { count: laterBatches.length }),
            )
          : t('prescription.outOfStock')
      }
      alignItems="flex-start"
      trailing={
        <QuantityFigure qty={level.qty} unit={level.item.unit} color={level.belowMinimum ? '$warning' : '$text'} />
      }
      {...rowProps}
    >
      <StockFlags level={level} />
    </ListRow>
  );
}
