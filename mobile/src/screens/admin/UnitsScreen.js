import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  Chip,
  ChoiceField,
  EmptyState,
  ErrorNotice,
  Footer,
  FormSheet,
  Header,
  ListRow,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Text,
  TextField,
  View,
} from '../../components';
import { useAllUnits, useCreateUnits } from '../../hooks/queries/useAdministration';
import { useAccess } from '../../hooks/useAccess';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { joinDetails } from '../../utils/format';
import { buildRequiredText, requiredChoice } from '../../utils/schemas';
import { UnitSheet } from './editSheets';
import { listMissingUsualUnits, UNIT_KINDS } from './unitKinds';

const schema = z.object({ name: buildRequiredText(60), kind: requiredChoice });

/** Active units first, then in the order of UNIT_KINDS. */
function compareUnits(a, b) {
  const kinds = Object.keys(UNIT_KINDS);
  return b.active - a.active || kinds.indexOf(a.kind) - kinds.indexOf(b.kind);
}

export function UnitsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAllUnits();
  const { isAllowed } = useAccess();
  const [isAdding, setIsAdding] = useState(false);
  const [editedUnit, setEditedUnit] = useState(null);
  const enabledKinds = Object.keys(UNIT_KINDS).filter((kind) => isAllowed(UNIT_KINDS[kind]));

  function describeUnit({ name, kind }) {
    const hint = enabledKinds.includes(kind) ? UNIT_KINDS[kind].hasBeds && t('units.manageBeds') : t('units.moduleOff');
    const kindName = t(`unitKind.${kind}`);
    return joinDetails(kindName !== name && kindName, hint);
  }

  return (
    <Screen>
      <Header title={t('setup.rows.units.title')} />
      <QueryView query={query}>
        {(units) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {units.length === 0 ? (
                <EmptyState icon={BedDoubleIcon} title={t('units.emptyTitle')} message={t('units.emptyMessage')} />
              ) : (
                <View marginTop={-12}>
                  {[...units].sort(compareUnits).map((unit) => (
                    <ListRow
                      key={unit.id}
                      icon={UNIT_KINDS[unit.kind].icon}
                      title={unit.name}
                      subtitle={describeUnit(unit)}
                      trailing={unit.active ? undefined : <Chip tone="neutral" label={t('setup.deactivated')} />}
                      onPress={() =>
                        UNIT_KINDS[unit.kind].hasBeds
                          ? navigation.navigate('Beds', { unitId: unit.id })
                          : setEditedUnit(unit)
                      }
                    />
                  ))}
                </View>
              )}
              <UsualUnitsCard usualUnits={listMissingUsualUnits(enabledKinds, units)} />
            </ScrollContent>
            <Footer>
              <Button
                icon={PlusIcon}
                variant={units.length === 0 ? 'outline' : 'primary'}
                label={t('units.add')}
                onPress={() => setIsAdding(true)}
              />
            </Footer>
          </>
        )}
      </QueryView>
      {editedUnit && <UnitSheet unit={editedUnit} onClose={() => setEditedUnit(null)} />}
      {isAdding && <NewUnitSheet kinds={enabledKinds} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

function UsualUnitsCard({ usualUnits }) {
  const { t } = useTranslation();
  const createUnits = useCreateUnits();
  if (usualUnits.length === 0) return null;
  return (
    <Card gap={12}>
      <View gap={2}>
        <Text variant="strong">{t('units.usualTitle')}</Text>
        <Text variant="secondary">{t('units.usualHint')}</Text>
      </View>
      <Row flexWrap="wrap" gap={6}>
        {usualUnits.map(({ kind, name }) => (
          <Chip key={kind} icon={UNIT_KINDS[kind].icon} label={name} />
        ))}
      </Row>
      <ErrorNotice error={createUnits.error} />
      <Button
        label={t('units.addUsual', { count: usualUnits.length })}
        isLoading={createUnits.isPending}
        onPress={() => createUnits.mutate(usualUnits.map((unit) => ({ id: createId(), ...unit })))}
      />
    </Card>
  );
}

function NewUnitSheet({ kinds, onClose }) {
  const { t } = useTranslation();
  const [unitId] = useState(createId);
  const createUnits = useCreateUnits();
  const form = useApiForm({
    schema,
    defaultValues: { name: '', kind: null },
    onSubmit: (values) => createUnits.mutateAsync([{ id: unitId, ...values }]),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={t('units.add')} submitLabel={t('units.save')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('setup.name')}
        placeholder={t('units.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField
        form={form}
        name="kind"
        label={t('units.kind')}
        hint={t('units.kindHint')}
        options={kinds.map((value) => ({ value, label: t(`unitKind.${value}`) }))}
      />
    </FormSheet>
  );
}
