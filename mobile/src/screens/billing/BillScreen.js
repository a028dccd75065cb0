import { useTranslation } from 'react-i18next';

import { PatientHeader, QueryScreen, Screen, StaleDataNotice } from '../../components';
import { useBill } from '../../hooks/queries/useBilling';
import { isUnsettled } from '../../utils/billing';
import { formatDate } from '../../utils/format';
import { BillStatusChip } from './BillRow';
import { SettledBill } from './SettledBill';
import { UnsettledBill } from './UnsettledBill';

export function BillScreen({ route }) {
  const { t } = useTranslation();
  const query = useBill(route.params.billId);
  return (
    <QueryScreen query={query} title={t('billing.bill')}>
      {(bill) => {
        const Content = isUnsettled(bill) ? UnsettledBill : SettledBill;
        return (
          <Screen>
            <PatientHeader
              patient={bill.patient}
              detail={formatDate(bill.visit.openedAt, 'd\u00a0MMM')}
              trailing={<BillStatusChip status={bill.status} />}
            />
            <StaleDataNotice query={query} />
            <Content key={bill.id} bill={bill} onRefresh={query.refetch} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
