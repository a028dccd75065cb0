import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  EmptyState,
  Footer,
  FormSheet,
  Header,
  Pill,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  TextField,
} from '../../components';
import { useAllUnits, useCreateBeds } from '../../hooks/queries/useAdministration';
import { useBeds } from '../../hooks/queries/useHome';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { i18n } from '../../lib/i18n';
import { MAX_BED_COUNT, parseBedNames } from '../../utils/bedNames';
import { joinDetails } from '../../utils/format';
import { buildFieldError } from '../../utils/schemas';
import { BedGrid, describeFreeBeds } from '../registration/BedGrid';
import { BedSheet, UnitSheet } from './editSheets';

function buildBedsSchema(existingBeds) {
  const listTakenNames = (names) =>
    names.filter((name) => existingBeds.some((bed) => bed.name.toLowerCase() === name.toLowerCase()));
  return z.object({
    names: z
      .string()
      .transform(parseBedNames)
      .refine((names) => names.length > 0, buildFieldError('required'))
      .refine((names) => names.length <= MAX_BED_COUNT, buildFieldError('tooManyBeds', { maxCount: MAX_BED_COUNT }))
      .refine((names) => listTakenNames(names).length === 0, {
        error: ({ input }) => i18n.t('fieldErrors.bedNamesTaken', { names: listTakenNames(input).join(', ') }),
      }),
  });
}

export function BedsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { unitId } = route.params;
  const unit = useAllUnits().data?.find(({ id }) => id === unitId);
  const query = useBeds(unitId);
  const [isEditingUnit, setIsEditingUnit] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [editedBed, setEditedBed] = useState(null);

  return (
    <Screen>
      <Header
        title={unit?.name ?? t('units.beds')}
        subtitle={unit && joinDetails(t(`unitKind.${unit.kind}`), !unit.active && t('setup.deactivated'))}
        trailing={unit && <Pill label={t('units.edit')} onPress={() => setIsEditingUnit(true)} />}
      />
      <QueryView query={query}>
        {(beds) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {beds.length === 0 ? (
                <EmptyState icon={BedDoubleIcon} title={t('units.noBedsTitle')} message={t('units.noBedsMessage')} />
              ) : (
                <Section title={t('units.beds')} trailing={describeFreeBeds(beds)}>
                  <BedGrid beds={beds} onPress={setEditedBed} />
                </Section>
              )}
            </ScrollContent>
            <Footer>
              <Button icon={PlusIcon} label={t('units.addBeds')} onPress={() => setIsAdding(true)} />
            </Footer>
          </>
        )}
      </QueryView>
      {isAdding && <NewBedsSheet unitId={unitId} existingBeds={query.data} onClose={() => setIsAdding(false)} />}
      {editedBed && <BedSheet bed={editedBed} onClose={() => setEditedBed(null)} />}
      {isEditingUnit && unit && (
        <UnitSheet unit={unit} onDeleted={() => navigation.goBack()} onClose={() => setIsEditingUnit(false)} />
      )}
    </Screen>
  );
}

function NewBedsSheet({ unitId, existingBeds, onClose }) {
  const { t } = useTranslation();
  const [requestId] = useState(createId);
  const createBeds = useCreateBeds();
  const form = useApiForm({
    schema: buildBedsSchema(existingBeds),
    defaultValues: { names: '' },
    onSubmit: ({ names }) => createBeds.mutateAsync({ id: requestId, unitId, names }),
    onSuccess: onClose,
  });
  const names = parseBedNames(useWatch({ control: form.control, name: 'names' }));
  const isPreviewed = names.length > 0 && names.length <= MAX_BED_COUNT;
  return (
    <FormSheet form={form} title={t('units.addBeds')} submitLabel={t('units.saveBeds')} onClose={onClose}>
      <TextField
        form={form}
        name="names"
        label={t('units.bedNames')}
        placeholder="1-12"
        hint={
          isPreviewed
            ? t('units.bedPreview', { count: names.length, names: names.join(', ') })
            : t('units.bedNamesHint')
        }
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
