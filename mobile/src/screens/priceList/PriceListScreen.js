import { useNavigation } from '@react-navigation/native';
import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import ListPlusIcon from 'lucide-react-native/icons/list-plus';
import PlusIcon from 'lucide-react-native/icons/plus';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import SyringeIcon from 'lucide-react-native/icons/syringe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChoicePills,
  EmptyState,
  Footer,
  IconButton,
  List,
  ListRow,
  Notice,
  PillRow,
  QueryView,
  requestConfirmation,
  Row,
  Screen,
  SearchField,
  showError,
  showToast,
  Text,
  TitleHeader,
  View,
} from '../../components';
import { ORDER_MODULES } from '../../constants/orders';
import { useUnits } from '../../hooks/queries/useHome';
import { useLoadStarterTests, usePriceList } from '../../hooks/queries/usePriceList';
import { useAccess } from '../../hooks/useAccess';
import { formatMoney, joinDetails } from '../../utils/format';
import { formatRange } from '../../utils/results';
import { getCatalogueItemType, groupByCategory, searchEntries } from '../orders/catalogueItems';
import { ListHeading } from '../orders/ListHeading';

const KINDS = {
  test: { icon: FlaskConicalIcon, modules: ORDER_MODULES },
  consultation: { icon: StethoscopeIcon },
  bedDay: { icon: BedDoubleIcon, modules: ['inpatient'] },
  procedure: { icon: SyringeIcon },
};
const MIN_SEARCHABLE_COUNT = 8;

export function PriceListScreen({ route }) {
  const { t } = useTranslation();
  const { isAllowed } = useAccess();
  const query = usePriceList();
  const kinds = Object.keys(KINDS).filter((candidate) => isAllowed(KINDS[candidate]));
  const [kind, setKind] = useState(kinds.includes(route.params?.kind) ? route.params.kind : kinds[0]);
  return (
    <Screen>
      <TitleHeader title={t('priceList.title')}>
        <PillRow>
          <ChoicePills
            options={kinds.map((value) => ({ value, label: t(`priceList.kinds.${value}.name`) }))}
            value={kind}
            onChange={setKind}
          />
        </PillRow>
      </TitleHeader>
      <QueryView query={query}>
        {(entries) => (
          <EntryList key={kind} query={query} kind={kind} entries={entries.filter((entry) => entry.kind === kind)} />
        )}
      </QueryView>
    </Screen>
  );
}

function useStarterTestsAction() {
  const { t } = useTranslation();
  const loadStarterTests = useLoadStarterTests();
  async function confirmAndLoad() {
    const isConfirmed = await requestConfirmation({
      title: t('priceList.starter.title'),
      message: t('priceList.starter.message'),
      confirmLabel: t('priceList.starter.confirm'),
    });
    if (isConfirmed)
      loadStarterTests.mutate(undefined, {
        onSuccess: () => showToast(t('priceList.starter.toast')),
        onError: showError,
      });
  }
  return {
    label: t('priceList.starter.action'),
    icon: ListPlusIcon,
    isLoading: loadStarterTests.isPending,
    onPress: confirmAndLoad,
  };
}

function EntryList({ query, kind, entries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const isBilled = useAccess().hasModule('billing');
  const starterAction = useStarterTestsAction();
  const [searchText, setSearchText] = useState('');
  const matches = searchEntries(entries, searchText);
  const unpricedCount = entries.filter((entry) => entry.price === undefined).length;
  const isTest = kind === 'test';

  const renderEntry = (entry) => (
    <ListRow
      title={entry.name}
      subtitle={joinDetails(
        units.find((unit) => unit.id === entry.unitId)?.name,
        entry.icd9cm,
        entry.analytes.length === 1 && formatRange(entry.analytes[0]),
        entry.analytes.length > 1 && t('priceList.analyteCount', { count: entry.analytes.length }),
      )}
      trailing={
        entry.price === undefined ? (
          <Chip tone={isBilled ? 'caution' : 'neutral'} label={t('priceList.noPrice')} />
        ) : (
          <Text>{formatMoney(entry.price)}</Text>
        )
      }
      onPress={() => navigation.navigate('PriceListEntry', { kind, entryId: entry.id })}
    />
  );

  return (
    <>
      {entries.length >= MIN_SEARCHABLE_COUNT && (
        <View paddingHorizontal="$screen" paddingTop={6}>
          <SearchField placeholder={t('priceList.search')} onSearch={setSearchText} />
        </View>
      )}
      <List
        query={query}
        items={isTest ? groupByCategory(matches, (orderKind) => t(`orders.kind.${orderKind}`)) : matches}
        getItemType={getCatalogueItemType}
        header={
          isBilled &&
          unpricedCount > 0 && (
            <View paddingTop={12}>
              <Notice tone="caution" message={t('priceList.unpricedNotice', { count: unpricedCount })} />
            </View>
          )
        }
        empty={
          entries.length > 0 ? (
            <EmptyState icon={SearchXIcon} title={t('priceList.noMatch')} />
          ) : (
            <EmptyState
              icon={KINDS[kind].icon}
              title={t(`priceList.kinds.${kind}.emptyTitle`)}
              message={t(`priceList.kinds.${kind}.hint`)}
              action={isTest && starterAction}
            />
          )
        }
        renderItem={(item) => (item.heading ? <ListHeading title={item.heading} /> : renderEntry(item))}
      />
      <Footer>
        <Row>
          <Button
            flex={1}
            variant={isTest && entries.length === 0 ? 'outline' : 'primary'}
            icon={PlusIcon}
            label={t(`priceList.kinds.${kind}.add`)}
            onPress={() => navigation.navigate('PriceListEntry', { kind })}
          />
          {isTest && entries.length > 0 && (
            <IconButton
              isOutlined
              icon={starterAction.icon}
              label={starterAction.label}
              onPress={starterAction.onPress}
            />
          )}
        </Row>
      </Footer>
    </>
  );
}
