import PlusIcon from 'lucide-react-native/icons/plus';
import TruckIcon from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Footer, ListRow, QueryList, Screen, Sheet, Text, TitleHeader } from '../../components';
import { useGoodsReceipts } from '../../hooks/queries/useStock';
import { formatDate, formatDateTime, formatMoney, joinDetails } from '../../utils/format';
import { StockDocumentCard, sumCost } from './StockDocumentCard';

export function GoodsReceiptsScreen({ navigation }) {
  const { t } = useTranslation();
  const [openReceipt, setOpenReceipt] = useState(null);
  return (
    <Screen>
      <TitleHeader title={t('tiles.goodsReceipts.title')} />
      <QueryList
        query={useGoodsReceipts()}
        renderItem={(receipt) => (
          <ListRow
            title={receipt.supplier}
            subtitle={receipt.invoiceNo}
            trailing={<Text variant="secondaryStrong">{formatMoney(sumCost(receipt.lines))}</Text>}
            onPress={() => setOpenReceipt(receipt)}
          >
            <Text variant="secondary">
              {joinDetails(formatDate(receipt.receivedAt), t('stock.lineCount', { count: receipt.lines.length }))}
            </Text>
          </ListRow>
        )}
        empty={<EmptyState icon={TruckIcon} title={t('stock.noReceipts')} message={t('stock.emptyMessage')} />}
      />
      <Footer>
        <Button
          icon={PlusIcon}
          label={t('stock.recordReceipt')}
          onPress={() => navigation.navigate('GoodsReceiptForm')}
        />
      </Footer>
      {openReceipt && (
        <Sheet title={openReceipt.supplier} subtitle={openReceipt.invoiceNo} onClose={() => setOpenReceipt(null)}>
          <StockDocumentCard
            title={openReceipt.locationName}
            subtitle={joinDetails(openReceipt.receivedByName, formatDateTime(openReceipt.receivedAt))}
            trailing={<Text variant="strong">{formatMoney(sumCost(openReceipt.lines))}</Text>}
            lines={openReceipt.lines}
          />
        </Sheet>
      )}
    </Screen>
  );
}
