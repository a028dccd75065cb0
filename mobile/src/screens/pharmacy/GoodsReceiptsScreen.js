import PlusIcon from 'lucide-react-native/icons/plus';
import TruckIcon from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateColumn,
  EmptyState,
  Footer,
  ListRow,
  QueryList,
  Screen,
  Sheet,
  Text,
  TitleHeader,
} from '../../components';
import { useGoodsReceipts } from '../../hooks/queries/useStock';
import { formatDate, formatDateTime, formatMoney, joinDetails } from '../../utils/format';
import { sumCost } from '../../utils/stock';
import { StockDocumentCard } from './StockDocumentCard';

export function GoodsReceiptsScreen({ navigation }) {
  const { t } = useTranslation();
  const [openReceipt, setOpenReceipt] = useState(null);
  return (
    <Screen>
      <TitleHeader title={t('tiles.goodsReceipts.title')} />
      <QueryList
        query={useGoodsReceipts()}
        renderItem={(receipt) => <ReceiptRow receipt={receipt} onPress={() => setOpenReceipt(receipt)} />}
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
            subtitle={`${openReceipt.receivedByName}\n${formatDateTime(openReceipt.receivedAt)}`}
            trailing={<Text variant="strong">{formatMoney(sumCost(openReceipt.lines))}</Text>}
            lines={openReceipt.lines}
          />
        </Sheet>
      )}
    </Screen>
  );
}

function ReceiptRow({ receipt: { supplier, invoiceNo, receivedAt, lines }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      alignItems="flex-start"
      leading={<DateColumn label={formatDate(receivedAt, 'd MMM')} caption={formatDate(receivedAt, 'yyyy')} />}
      title={supplier}
      subtitle={joinDetails(invoiceNo, t('stock.lineCount', { count: lines.length }))}
      onPress={onPress}
    >
      <Text variant="secondaryStrong">{formatMoney(sumCost(lines))}</Text>
    </ListRow>
  );
}
