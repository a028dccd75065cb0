import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ErrorNotice,
  FormSheet,
  requestConfirmation,
  Row,
  SwitchField,
  Text,
  TextButton,
  TextField,
} from '../../components';
import { useDeleteBed, useDeleteUnit, useUpdateBed, useUpdateUnit } from '../../hooks/queries/useAdministration';
import { useApiForm } from '../../hooks/useApiForm';
import { buildRequiredText } from '../../utils/schemas';

const schema = z.object({ name: buildRequiredText(60), active: z.boolean() });

export function UnitSheet({ unit, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <NameAndActiveSheet
      title={t('units.edit')}
      record={unit}
      update={useUpdateUnit(unit.id)}
      deletion={useDeleteUnit(unit.id)}
      {...sheetProps}
    />
  );
}

export function BedSheet({ bed, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <NameAndActiveSheet
      title={t('units.editBed')}
      record={bed}
      update={useUpdateBed(bed.id)}
      deletion={useDeleteBed(bed.id)}
      {...sheetProps}
    />
  );
}

/** Renames, deactivates or deletes `record`, a unit or a bed, through the mutations `update` and `deletion`. */
function NameAndActiveSheet({ title, record, update, deletion, onClose, onDeleted = onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema,
    defaultValues: { name: record.name, active: record.active },
    onSubmit: update.mutateAsync,
    onSuccess: onClose,
  });

  async function deleteRecord() {
    const isConfirmed = await requestConfirmation({
      title: t('setup.deleteTitle', { name: record.name }),
      confirmLabel: t('setup.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: onDeleted });
  }

  return (
    <FormSheet form={form} title={title} submitLabel={t('common.save')} onClose={onClose}>
      <TextField form={form} name="name" label={t('setup.name')} autoCapitalize="words" autoCorrect={false} />
      <SwitchField form={form} name="active" label={t('setup.inUse')} hint={t('setup.inUseHint')} />
      <Row paddingTop={16} borderTopWidth={1} borderColor="$border">
        <Text variant="secondary" flex={1}>
          {t('setup.deleteHint')}
        </Text>
        <TextButton label={t('setup.delete')} color="$danger" disabled={deletion.isPending} onPress={deleteRecord} />
      </Row>
      <ErrorNotice error={deletion.error} />
    </FormSheet>
  );
}
