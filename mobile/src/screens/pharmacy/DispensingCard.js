import { useNavigation } from '@react-navigation/native';
import PackageXIcon from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Notice, Row, Text, TextButton } from '../../components';
import { AllergyWarningNotice, MedicineLine } from '../../components/prescriptions';
import { useStockLocations } from '../../hooks/queries/useStock';
import { describeBatch } from '../../utils/expiry';
import { formatInteger, joinDetails } from '../../utils/format';

/** One prescription line with the batches to take at `locationId`, its shortfall, or the batches that were taken. */
export function DispensingCard({ line, allergies, stock, status, locationId }) {
  const { t } = useTranslation();
  const isWaiting = status === 'submitted';
  return (
    <Card>
      <MedicineLine line={line} isCancelled={status === 'cancelled'} />
      {line.allergyWarnings.map((warning) => (
        <AllergyWarningNotice key={warning.allergyId} warning={warning} allergies={allergies} />
      ))}
      {(isWaiting || status === 'dispensed') && <Divider />}
      {!line.itemId && <Text variant="secondary">{t('prescription.freeTextHint')}</Text>}
      {stock.missingQty > 0 ? (
        <Shortfall itemId={line.itemId} stock={stock} locationId={locationId} />
      ) : (
        stock.batches.map((batch) => (
          <Row key={batch.batch + batch.expiry} alignItems="flex-start">
            <Text variant="secondary" flex={1}>
              {describeBatch(batch)}
            </Text>
            <Text variant="secondaryStrong">
              {t(isWaiting ? 'pharmacy.take' : 'pharmacy.taken', { qty: formatInteger(batch.qty) })}
            </Text>
          </Row>
        ))
      )}
      {isWaiting && line.itemId && stock.missingQty === 0 && (
        <Text variant="caption">{describeAvailability(t, stock)}</Text>
      )}
    </Card>
  );
}

function describeAvailability(t, { availableQty, expiredQty }) {
  return joinDetails(
    t('pharmacy.inStockHere', { qty: formatInteger(availableQty) }),
    expiredQty > 0 && t('stock.expiredQty', { qty: formatInteger(expiredQty) }),
  );
}

function Shortfall({ itemId, stock, locationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useStockLocations();
  const sources = stock.elsewhere.filter((source) => getName(source.locationId));
  function startTransfer(source) {
    const qty = Math.min(stock.missingQty, source.qty);
    navigation.navigate('TransferForm', { fromUnitId: source.locationId, toUnitId: locationId, itemId, qty });
  }
  return (
    <>
      <Notice
        tone="danger"
        icon={PackageXIcon}
        message={`${t('pharmacy.shortBy', { qty: formatInteger(stock.missingQty) })} ${describeAvailability(t, stock)}.`}
      />
      {sources.map((source) => (
        <Row key={source.locationId} minHeight={32}>
          <Text variant="secondary" flex={1}>
            {t('stock.qtyAt', { qty: formatInteger(source.qty), location: getName(source.locationId) })}
          </Text>
          <TextButton label={t('pharmacy.startTransfer')} onPress={() => startTransfer(source)} />
        </Row>
      ))}
      {sources.length === 0 && (
        <Row minHeight={32}>
          <Text variant="secondary" flex={1}>
            {t('pharmacy.noneElsewhere')}
          </Text>
          <TextButton
            label={t('stock.receiveGoods')}
            onPress={() => navigation.navigate('GoodsReceiptForm', { locationId })}
          />
        </Row>
      )}
    </>
  );
}
