import { useNavigation } from '@react-navigation/native';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import PackageOpenIcon from 'lucide-react-native/icons/package-open';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoicePills,
  EmptyState,
  Footer,
  PillRow,
  QueryList,
  Row,
  Screen,
  SearchField,
  SelectPill,
  TitleHeader,
} from '../../components';
import { useStockLevels, useStockLocations } from '../../hooks/queries/useStock';
import { PharmacyUnitGate } from './PharmacyUnitGate';
import { StockRow } from './StockRow';

const FILTERS = ['all', 'belowMinimum', 'expiring', 'expired'];

export function StockScreen() {
  const { t } = useTranslation();
  return (
    <PharmacyUnitGate title={t('stock.title')}>
      {(pharmacyUnitId) => <StockList initialLocationId={pharmacyUnitId} />}
    </PharmacyUnitGate>
  );
}

function StockList({ initialLocationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { options } = useStockLocations();
  const [locationId, setLocationId] = useState(initialLocationId);
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const query = useStockLevels({ locationId, filter, search });
  const hasNoStock = filter === 'all' && !search && query.data?.length === 0;
  const openReceiptForm = () => navigation.navigate('GoodsReceiptForm', { locationId });

  return (
    <Screen>
      <TitleHeader
        title={t('stock.title')}
        trailing={
          <SelectPill title={t('stock.location')} options={options} value={locationId} onChange={setLocationId} />
        }
      >
        {!hasNoStock && (
          <>
            <SearchField placeholder={t('stock.searchPlaceholder')} onSearch={setSearch} />
            <PillRow>
              <ChoicePills
                options={FILTERS.map((value) => ({ value, label: t(`stock.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
            </PillRow>
          </>
        )}
      </TitleHeader>
      <QueryList
        query={query}
        keyExtractor={({ item }) => item.id}
        renderItem={(level) => (
          <StockRow
            level={level}
            onPress={() => navigation.navigate('ItemStock', { itemId: level.item.id, locationId })}
          />
        )}
        empty={
          hasNoStock ? (
            <EmptyState
              icon={PackageOpenIcon}
              title={t('stock.emptyTitle')}
              message={t('stock.emptyMessage')}
              action={{ label: t('stock.recordReceipt'), icon: PlusIcon, onPress: openReceiptForm }}
            />
          ) : (
            <EmptyState
              icon={PackageOpenIcon}
              title={t(search ? 'stock.noMatches' : `stock.noneInFilter.${filter}`)}
              message={t('stock.noneInFilterHint')}
            />
          )
        }
      />
      {!hasNoStock && (
        <Footer isAboveTabBar>
          <Row alignItems="stretch">
            <Button
              flex={1}
              variant="outline"
              icon={ArrowLeftRightIcon}
              label={t('stock.transfer')}
              onPress={() => navigation.navigate('TransferForm', { fromUnitId: locationId })}
            />
            <Button flex={1} icon={PlusIcon} label={t('stock.receiveGoods')} onPress={openReceiptForm} />
          </Row>
        </Footer>
      )}
    </Screen>
  );
}
