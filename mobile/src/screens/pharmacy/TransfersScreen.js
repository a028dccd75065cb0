import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChoicePills,
  EmptyState,
  Footer,
  PillRow,
  QueryList,
  requestConfirmation,
  Screen,
  showError,
  showToast,
  Text,
  TitleHeader,
} from '../../components';
import { useReceiveTransfer, useTransfers } from '../../hooks/queries/useStock';
import { useAccess } from '../../hooks/useAccess';
import { vibrateSuccess } from '../../lib/haptics';
import { formatRecentTime, joinDetails } from '../../utils/format';
import { StockDocumentCard } from './StockDocumentCard';

const STATUSES = ['sent', 'received'];

export function TransfersScreen({ navigation }) {
  const { t } = useTranslation();
  const isPharmacist = useAccess().hasRole('pharmacist');
  const [status, setStatus] = useState('sent');
  return (
    <Screen>
      <TitleHeader title={t('tiles.transfers.title')}>
        <PillRow>
          <ChoicePills
            options={STATUSES.map((value) => ({ value, label: t(`stock.transferFilter.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        </PillRow>
      </TitleHeader>
      <QueryList
        query={useTransfers(status)}
        renderItem={(transfer) => <TransferCard key={transfer.id} transfer={transfer} />}
        empty={
          <EmptyState
            icon={ArrowLeftRightIcon}
            title={t(`stock.noTransfers.${status}`)}
            message={t('stock.noTransfersHint')}
          />
        }
      />
      {isPharmacist && (
        <Footer>
          <Button icon={PlusIcon} label={t('stock.newTransfer')} onPress={() => navigation.navigate('TransferForm')} />
        </Footer>
      )}
    </Screen>
  );
}

function TransferCard({ transfer }) {
  const { t } = useTranslation();
  const receiveTransfer = useReceiveTransfer(transfer.id);
  const {
    status,
    fromUnitName,
    toUnitName: location,
    sentByName,
    sentAt,
    receivedByName,
    receivedAt,
    lines,
  } = transfer;

  async function confirmAndReceive() {
    const isConfirmed = await requestConfirmation({
      title: t('stock.receiveTitle', { location }),
      message: t('stock.receiveMessage'),
      confirmLabel: t('stock.receiveConfirm'),
    });
    if (!isConfirmed) return;
    await receiveTransfer.mutateAsync();
    vibrateSuccess();
    showToast(t('stock.receiptSaved', { location }));
  }

  return (
    <StockDocumentCard
      title={`${fromUnitName} → ${location}`}
      subtitle={joinDetails(sentByName, formatRecentTime(sentAt))}
      trailing={<Chip tone={status === 'sent' ? 'caution' : 'success'} label={t(`stock.transferStatus.${status}`)} />}
      lines={lines}
    >
      {status === 'sent' ? (
        <Button
          variant="outline"
          label={t('stock.receiveAt', { location })}
          marginTop={2}
          isLoading={receiveTransfer.isPending}
          onPress={() => confirmAndReceive().catch(showError)}
        />
      ) : (
        <Text variant="caption">
          {t('stock.receivedBy', { name: receivedByName, time: formatRecentTime(receivedAt) })}
        </Text>
      )}
    </StockDocumentCard>
  );
}
