import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChoicePills,
  EmptyState,
  List,
  PillRow,
  QueryView,
  Row,
  Screen,
  SearchField,
  Text,
  TitleHeader,
} from '../../components';
import { useBills } from '../../hooks/queries/useBilling';
import { useAccess } from '../../hooks/useAccess';
import { formatInteger, formatMoney } from '../../utils/format';
import { BillRow } from './BillRow';

const FILTERS = ['due', 'inCare', 'settled'];

export function BillListScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('due');
  const [search, setSearch] = useState('');
  const query = useBills({ filter, search });
  const emptyKey = search ? 'search' : filter;

  return (
    <Screen>
      <TitleHeader title={t('billing.title')}>
        <SearchField placeholder={t('billing.searchPlaceholder')} onSearch={setSearch} />
        {!search && (
          <PillRow>
            <ChoicePills
              options={FILTERS.map((value) => ({ value, label: t(`billing.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </PillRow>
        )}
      </TitleHeader>
      <QueryView query={query}>
        {({ items, today }) => (
          <List
            query={query}
            items={items}
            header={search || filter === 'inCare' ? null : <TodayTotals totals={today} />}
            renderItem={(bill) => (
              <BillRow bill={bill} onPress={() => navigation.navigate('Bill', { billId: bill.id })} />
            )}
            empty={
              <EmptyState
                icon={search ? SearchIcon : ReceiptTextIcon}
                title={t(`billing.empty.${emptyKey}.title`)}
                message={t(`billing.empty.${emptyKey}.message`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** A claim is a receivable, so the headline sum leaves it out. */
function TodayTotals({ totals }) {
  const { t } = useTranslation();
  const methods = useAccess().hasModule('insurance') ? ['cash', 'online', 'claim'] : ['cash', 'online'];
  const receivedTotal = totals.filter(({ method }) => method !== 'claim').reduce((sum, { total }) => sum + total, 0);
  return (
    <Card marginTop={8} marginBottom={4} gap={4}>
      <Row
        justifyContent="space-between"
        flexWrap="wrap"
        rowGap={0}
        paddingBottom={6}
        marginBottom={4}
        borderBottomWidth={1}
        borderColor="$border"
      >
        <Text variant="label">{t('billing.receivedToday')}</Text>
        <Text variant="figure">{formatMoney(receivedTotal)}</Text>
      </Row>
      {methods.map((method) => {
        const { billCount = 0, total = 0 } = totals.find((row) => row.method === method) ?? {};
        return (
          <Row key={method} justifyContent="space-between">
            <Text variant="secondary" flexShrink={1}>
              {t(`billing.todayByMethod.${method}`, { billCount })}
            </Text>
            <Text variant="secondaryStrong">{formatInteger(total)}</Text>
          </Row>
        );
      })}
    </Card>
  );
}
