import BoxesIcon from 'lucide-react-native/icons/boxes';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  EmptyState,
  ListRow,
  Pill,
  QueryList,
  Screen,
  SearchField,
  showToast,
  Text,
  TitleHeader,
} from '../../components';
import { useItems } from '../../hooks/queries/useStock';
import { formatMoney, joinDetails } from '../../utils/format';
import { ItemSheet } from './ItemSheet';

export function ItemsScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const createAction = { label: t('stock.newItem'), icon: PlusIcon, onPress: () => setIsCreating(true) };
  return (
    <Screen>
      <TitleHeader title={t('stock.items')} trailing={<Pill {...createAction} />}>
        <SearchField placeholder={t('stock.searchPlaceholder')} onSearch={setSearch} />
      </TitleHeader>
      <QueryList
        query={useItems({ search, includeInactive: true })}
        renderItem={(item) => (
          <ListRow
            title={item.name}
            subtitle={joinDetails(item.form, item.ingredients)}
            trailing={
              item.active ? (
                <Text variant="secondaryStrong">{formatMoney(item.price)}</Text>
              ) : (
                <Chip tone="neutral" label={t('stock.notInUse')} />
              )
            }
            onPress={() => navigation.navigate('ItemStock', { itemId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon={BoxesIcon}
            title={t(search ? 'stock.noMatches' : 'stock.noItems')}
            message={t('stock.noItemsHint')}
            action={createAction}
          />
        }
      />
      {isCreating && (
        <ItemSheet
          initialName={search}
          onSaved={({ name }) => showToast(t('stock.itemSaved', { name }))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
