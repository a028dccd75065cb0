import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import PrinterIcon from 'lucide-react-native/icons/printer';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DetailRow,
  Divider,
  Footer,
  Icon,
  IconButton,
  Notice,
  Row,
  ScrollContent,
  Section,
  showError,
  Text,
  View,
} from '../../components';
import { getAdapters } from '../../lib/adapters';
import { formatDateTime, formatMoney, joinDetails } from '../../utils/format';
import { PayerRow } from '../insurance/PayerRow';
import { BillLines } from './BillLines';
import { buildReceipt, listPaymentDetails } from './receipt';

/** A paid, claimed or cancelled bill. */
export function SettledBill({ bill, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {bill.payment ? <PaymentSeal bill={bill} /> : <Notice message={t('errors.billCancelled')} />}
        <BillLines bill={bill} label={t('billing.total')} />
        {bill.payment && (
          <Section title={t('billing.payment')} gap={0}>
            {listPaymentDetails(bill).map(([label, value]) => (
              <DetailRow key={label} label={label} value={value} />
            ))}
          </Section>
        )}
        {bill.status === 'claimed' && <PayerRow visit={bill.visit} />}
      </ScrollContent>
      <Footer>
        <Row alignItems="stretch">
          {bill.status === 'paid' && (
            <>
              <IconButton
                isOutlined
                icon={PrinterIcon}
                label={t('common.print')}
                onPress={() => getAdapters().printPdf(buildReceipt(bill)).catch(showError)}
              />
              <Button
                variant="outline"
                flex={3}
                icon={FileTextIcon}
                label={t('billing.receiptPdf')}
                onPress={() => getAdapters().sharePdf(buildReceipt(bill)).catch(showError)}
              />
            </>
          )}
          <Button flex={2} label={t('billing.done')} onPress={() => navigation.goBack()} />
        </Row>
      </Footer>
    </>
  );
}

function PaymentSeal({ bill }) {
  const { t } = useTranslation();
  const { method, change, cashierName, at } = bill.payment;
  const color = method === 'claim' ? '$info' : '$success';
  return (
    <Card gap={12}>
      <Row gap={12}>
        <View
          width={44}
          height={44}
          alignItems="center"
          justifyContent="center"
          borderRadius={22}
          backgroundColor={`${color}Background`}
        >
          <Icon icon={method === 'claim' ? ShieldCheckIcon : CheckIcon} size={22} color={color} />
        </View>
        <View flex={1}>
          <Text variant="rowTitle">
            {joinDetails(t(`billing.settledBy.${method}`), bill.visit.status === 'closed' && t('billing.visitClosed'))}
          </Text>
          <Text variant="secondary">{cashierName}</Text>
          <Text variant="secondary">{formatDateTime(at)}</Text>
        </View>
      </Row>
      {change > 0 && (
        <>
          <Divider />
          <Row justifyContent="space-between">
            <Text color="$textSecondary">{t('billing.change')}</Text>
            <Text variant="figure">{formatMoney(change)}</Text>
          </Row>
        </>
      )}
    </Card>
  );
}
