import BoxesIcon from 'lucide-react-native/icons/boxes';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  EmptyState,
  Footer,
  ListRow,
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
  return (
    <Screen>
      <TitleHeader title={t('stock.items')}>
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
          />
        }
      />
      <Footer>
        <Button icon={PlusIcon} label={t('stock.newItem')} onPress={() => setIsCreating(true)} />
      </Footer>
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
