import { openBrowserAsync } from 'expo-web-browser';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import ShareIcon from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Button, Notice, Row, showError, Text, TextField } from '../../components';
import { useIssueInvoice } from '../../hooks/queries/useBilling';
import { useNow } from '../../hooks/useNow';
import { getAdapters } from '../../lib/adapters';
import { getMembership } from '../../store/session';
import { formatDateTime, formatMoney } from '../../utils/format';

/** The link of a pending invoice, and the field for the transfer's reference. */
export function InvoiceFields({ bill, form }) {
  const { t, i18n } = useTranslation();
  const renewInvoice = useIssueInvoice(bill.id);
  const isExpired = Date.parse(bill.invoice.expiresAt) <= useNow();
  const url = `${getAdapters().serverUrl}${bill.invoice.path}?lang=${i18n.language}`;

  function shareLink() {
    const values = {
      facility: getMembership().facility.name,
      number: bill.number,
      amount: formatMoney(bill.total),
      url,
    };
    Share.share({ message: t('billing.shareMessage', values) }).catch(showError);
  }

  return (
    <>
      {isExpired ? (
        <Notice
          tone="caution"
          message={t('billing.invoiceExpired')}
          actionLabel={t('billing.renewLink')}
          onPress={() => renewInvoice.mutate(bill.total, { onError: showError })}
        />
      ) : (
        <>
          <Row alignItems="stretch">
            <Button
              variant="outline"
              flex={1}
              icon={ExternalLinkIcon}
              label={t('billing.openPage')}
              onPress={() => openBrowserAsync(url).catch(showError)}
            />
            <Button variant="outline" flex={1} icon={ShareIcon} label={t('billing.shareLink')} onPress={shareLink} />
          </Row>
          <Text variant="secondary">
            {t('billing.invoiceValidity', { number: bill.number, time: formatDateTime(bill.invoice.expiresAt) })}
          </Text>
        </>
      )}
      <TextField
        form={form}
        name="reference"
        label={t('billing.reference')}
        hint={t('billing.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={60}
      />
    </>
  );
}
