import BoxesIcon from 'lucide-react-native/icons/boxes';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow } from '../../components';
import { PickerModal } from '../../components/prescriptions';
import { useItems } from '../../hooks/queries/useStock';
import { joinDetails } from '../../utils/format';
import { ItemSheet } from './ItemSheet';

/** Chooses an item for a line of a LinesField, and can add an item that does not exist yet. */
export function ItemPicker({ onSelect, onClose, children }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const selectItem = ({ id, name, form, unit, price }) => onSelect({ itemId: id, name, form, unit, price });
  return (
    <PickerModal
      title={t('stock.addLine')}
      placeholder={t('stock.searchPlaceholder')}
      onSearch={setSearch}
      onClose={onClose}
      query={useItems({ search })}
      header={<ListRow icon={PlusIcon} title={t('stock.newItem')} onPress={() => setIsCreating(true)} />}
      renderItem={(item) => (
        <ListRow
          title={item.name}
          subtitle={joinDetails(item.form, item.ingredients)}
          onPress={() => selectItem(item)}
        />
      )}
      empty={
        <EmptyState
          icon={BoxesIcon}
          title={t(search ? 'stock.noMatches' : 'stock.noItems')}
          message={t('stock.noItemsInPicker')}
        />
      }
    >
      {isCreating && <ItemSheet initialName={search} onSaved={selectItem} onClose={() => setIsCreating(false)} />}
      {children}
    </PickerModal>
  );
}
