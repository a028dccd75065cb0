import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import PillIcon from 'lucide-react-native/icons/pill';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedicineSearch } from '../../hooks/queries/usePrescriptions';
import { joinDetails } from '../../utils/format';
import { Chip } from '../Chip';
import { Row } from '../layout';
import { ListRow } from '../ListRow';
import { EmptyState } from '../states';
import { MedicineSheet } from './MedicineSheet';
import { PickerModal } from './PickerModal';

/** Finds an item or takes free text, asks for its regimen, and closes once `onAdd(line)` has succeeded. */
export function MedicinePicker({ visitId, patientLabel, onAdd, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [line, setLine] = useState(null);
  return (
    <PickerModal
      title={t('prescription.addMedicine')}
      subtitle={patientLabel}
      placeholder={t('stock.searchPlaceholder')}
      onSearch={setSearch}
      onClose={onClose}
      query={useMedicineSearch(visitId, search)}
      header={
        <ListRow
          icon={PencilLineIcon}
          title={search ? t('prescription.writeAsFreeText', { name: search }) : t('prescription.writeFreeText')}
          subtitle={t('prescription.freeTextHint')}
          onPress={() => setLine({ name: search })}
        />
      }
      renderItem={(medicine) => (
        <MedicineRow medicine={medicine} onPress={() => setLine({ ...medicine, itemId: medicine.id })} />
      )}
      empty={<EmptyState icon={PillIcon} title={t('stock.noMatches')} message={t('prescription.noMedicinesHint')} />}
    >
      {line && (
        <MedicineSheet
          line={line}
          subtitle={joinDetails(patientLabel, line.inStock === false && t('prescription.outOfStock'))}
          onSave={(values) => onAdd({ itemId: line.itemId, ...values })}
          onSaved={onClose}
          onClose={() => setLine(null)}
        />
      )}
    </PickerModal>
  );
}

function MedicineRow({ medicine: { name, form, ingredients, inStock, allergyWarnings }, onPress }) {
  const { t } = useTranslation();
  const isCrossReaction = allergyWarnings.every(({ match }) => match === 'crossReactivity');
  const substances = allergyWarnings.map(({ substance }) => substance).join(', ');
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(form, ingredients)}
      trailing={
        <Chip
          tone={inStock ? 'success' : 'neutral'}
          label={t(inStock ? 'prescription.inStock' : 'prescription.outOfStock')}
        />
      }
      onPress={onPress}
    >
      {substances ? (
        <Row marginTop={4}>
          <Chip
            tone={isCrossReaction ? 'warning' : 'danger'}
            icon={TriangleAlertIcon}
            label={t(isCrossReaction ? 'prescription.crossReaction' : 'allergies.listed', { substances })}
          />
        </Row>
      ) : null}
    </ListRow>
  );
}
