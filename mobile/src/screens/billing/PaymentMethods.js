import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import LinkIcon from 'lucide-react-native/icons/link';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { cardStyle, Icon, Pill, Row, Section, showError, Text, TextButton, Touchable, View } from '../../components';
import { useRecheckEligibility } from '../../hooks/queries/useInsurance';
import { useAccess } from '../../hooks/useAccess';
import { getClaimBlocker, listCashSuggestions } from '../../utils/billing';
import { formatInteger, formatMoney } from '../../utils/format';
import { parseInteger } from '../../utils/parse';
import { InvoiceFields } from './InvoiceFields';
import { RupiahField } from './RupiahField';

export function PaymentMethods({ bill, form, method }) {
  const { t } = useTranslation();
  const hasInsurance = useAccess().hasModule('insurance');
  const claimBlocker = getClaimBlocker(bill.visit);
  const canInvoice = bill.canInvoice || Boolean(bill.invoice);
  const invoiceHintKey = bill.invoice ? 'invoicePending' : canInvoice ? 'invoiceHint' : 'invoiceNotSetUp';
  const received = parseInteger(useWatch({ control: form.control, name: 'received' }));
  // The hint is above the field, so the change stays visible while the keyboard is open.
  const cashHint =
    method === 'cash' && received >= bill.total
      ? t('billing.cashSummary', { received: formatInteger(received), change: formatInteger(received - bill.total) })
      : t(bill.invoice ? 'billing.switchToCash' : 'billing.cashHint');
  const getCardProps = (value) => ({
    title: t(`billing.methods.${value}`),
    isSelected: method === value,
    onSelect: () => form.setValue('method', value),
  });

  return (
    <Section title={t('billing.payBy')}>
      <MethodCard {...getCardProps('cash')} icon={BanknoteIcon} hint={cashHint}>
        {bill.blockers.length === 0 && bill.total > 0 && (
          <CashFields total={bill.total} received={received} form={form} />
        )}
      </MethodCard>
      <MethodCard
        {...getCardProps('online')}
        icon={LinkIcon}
        hint={t(`billing.${invoiceHintKey}`)}
        disabled={!canInvoice}
      >
        {bill.invoice && <InvoiceFields bill={bill} form={form} />}
      </MethodCard>
      {hasInsurance && (
        <MethodCard
          {...getCardProps('claim')}
          icon={claimBlocker ? ShieldAlertIcon : ShieldCheckIcon}
          hint={t(claimBlocker ? `billing.claimBlockers.${claimBlocker}` : 'billing.claimHint')}
          disabled={Boolean(claimBlocker)}
          action={['recheck', 'inactive'].includes(claimBlocker) && <RecheckButton visitId={bill.visitId} />}
        />
      )}
    </Section>
  );
}

/** A radio card that shows `children` while it is selected. `action` stays usable while the card is disabled. */
function MethodCard({ icon, title, hint, isSelected, disabled, onSelect, action, children }) {
  const isActive = isSelected && !disabled;
  return (
    <View
      {...cardStyle}
      padding={isActive ? 0 : 1}
      borderWidth={isActive ? 2 : 1}
      borderColor={isActive ? '$text' : '$border'}
    >
      <Row gap={0}>
        <Touchable
          role="radio"
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap={12}
          paddingHorizontal={13}
          paddingVertical={10}
          isSelected={isActive}
          disabled={disabled}
          onPress={onSelect}
        >
          <Icon icon={icon} color={disabled ? '$textMuted' : '$text'} />
          <View flex={1}>
            <Text variant="strong" color={disabled ? '$textMuted' : '$text'}>
              {title}
            </Text>
            <Text variant="secondary">{hint}</Text>
          </View>
          {!disabled && <Icon icon={isActive ? CircleCheckIcon : CircleIcon} />}
        </Touchable>
        {action && <View paddingRight={13}>{action}</View>}
      </Row>
      {isActive && children && (
        <View gap={10} padding={13} paddingTop={2}>
          {children}
        </View>
      )}
    </View>
  );
}

function CashFields({ total, received, form }) {
  const { t } = useTranslation();
  return (
    <>
      <RupiahField form={form} name="received" label={t('billing.amountReceived')} />
      <Row flexWrap="wrap" gap={6} rowGap={8}>
        {listCashSuggestions(total).map((amount) => (
          <Pill
            key={amount}
            label={amount === total ? t('billing.exactAmount') : formatInteger(amount)}
            isSelected={amount === received}
            onPress={() => form.setValue('received', formatInteger(amount), { shouldValidate: true })}
          />
        ))}
      </Row>
      {received >= total && (
        <Row justifyContent="space-between" aria-live="polite">
          <Text color="$textSecondary">{t('billing.change')}</Text>
          <Text variant="figure">{formatMoney(received - total)}</Text>
        </Row>
      )}
    </>
  );
}

function RecheckButton({ visitId }) {
  const { t } = useTranslation();
  const recheck = useRecheckEligibility(visitId);
  return (
    <TextButton
      label={t(recheck.isPending ? 'insurance.checking' : 'insurance.recheck')}
      disabled={recheck.isPending}
      onPress={() => recheck.mutate(undefined, { onError: showError })}
    />
  );
}
