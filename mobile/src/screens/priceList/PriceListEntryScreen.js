import { useNavigation } from '@react-navigation/native';
import SearchIcon from 'lucide-react-native/icons/search';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceField,
  Field,
  FormScreen,
  Header,
  IconButton,
  QueryScreen,
  requestConfirmation,
  SelectField,
  showError,
  showToast,
  Text,
  TextField,
} from '../../components';
import { ORDER_KIND_MODULES } from '../../constants/orders';
import { useCareUnits } from '../../hooks/queries/useHome';
import { usePriceList, useRemovePriceListEntry, useSavePriceListEntry } from '../../hooks/queries/usePriceList';
import { useAccess } from '../../hooks/useAccess';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { RupiahField } from '../billing/RupiahField';
import { CodePicker } from '../encounter/CodePicker';
import { AnalyteFields } from './AnalyteFields';
import { buildEntrySchema, buildEntryValues } from './entrySchema';

const UNIT_PRICED_KINDS = ['consultation', 'bedDay'];

/** Adds an entry of `kind`, or edits the entry `entryId`. */
export function PriceListEntryScreen({ route }) {
  const { kind, entryId } = route.params;
  const { t } = useTranslation();
  const query = usePriceList();
  return (
    <QueryScreen isModal query={query} title={t('priceList.title')}>
      {(entries) => <EntryForm kind={kind} initialEntry={entries.find(({ id }) => id === entryId)} />}
    </QueryScreen>
  );
}

function EntryForm({ kind, initialEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasModule } = useAccess();
  const [entry] = useState(initialEntry);
  const [entryId] = useState(() => entry?.id ?? createId());
  const saveEntry = useSavePriceListEntry(entryId);
  const removeEntry = useRemovePriceListEntry(entryId);
  const orderKinds = Object.keys(ORDER_KIND_MODULES).filter(
    (value) => hasModule(ORDER_KIND_MODULES[value]) || value === entry?.orderKind,
  );
  const units = useCareUnits().careUnits.filter((unit) => kind === 'consultation' || unit.kind === 'inpatient');

  function closeWithToast(message) {
    navigation.goBack();
    showToast(message);
  }
  const form = useApiForm({
    schema: buildEntrySchema(kind),
    defaultValues: buildEntryValues(
      entry ?? { orderKind: orderKinds[0], unitId: units.length === 1 ? units[0].id : null },
    ),
    onSubmit: (values) => saveEntry.mutateAsync({ ...values, kind }),
    onSuccess: () => closeWithToast(t('priceList.savedToast')),
  });

  const unitId = useWatch({ control: form.control, name: 'unitId' });
  const unitName = units.find(({ id }) => id === unitId)?.name;
  const suggestedName =
    !entry && UNIT_PRICED_KINDS.includes(kind) && unitName && t(`priceList.kinds.${kind}.suggestedName`, { unitName });
  const { getFieldState, resetField } = form;
  useEffect(() => {
    if (suggestedName && !getFieldState('name').isDirty) resetField('name', { defaultValue: suggestedName });
  }, [suggestedName, getFieldState, resetField]);

  async function confirmAndRemove() {
    const isConfirmed = await requestConfirmation({
      title: t('priceList.removeTitle', { name: entry.name }),
      message: t('priceList.removeMessage'),
      confirmLabel: t('priceList.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeEntry.mutate(undefined, {
      onError: showError,
      onSuccess() {
        form.setSaved(true);
        closeWithToast(t('priceList.removedToast'));
      },
    });
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      header={
        <Header
          isModal
          title={entry?.name ?? t(`priceList.kinds.${kind}.add`)}
          trailing={
            entry && (
              <IconButton
                icon={TrashIcon}
                color="$danger"
                label={t('priceList.remove')}
                marginRight={-10}
                onPress={confirmAndRemove}
              />
            )
          }
        />
      }
    >
      {kind !== 'test' && <Text variant="secondary">{t(`priceList.kinds.${kind}.hint`)}</Text>}
      {UNIT_PRICED_KINDS.includes(kind) && (
        <SelectField
          form={form}
          name="unitId"
          label={t('priceList.unit')}
          options={units.map((unit) => ({ value: unit.id, label: unit.name }))}
          emptyMessage={t('priceList.noUnits')}
        />
      )}
      {kind === 'procedure' && <ProcedureCodeField form={form} />}
      <TextField
        form={form}
        name="name"
        label={t(kind === 'test' ? 'priceList.testName' : 'priceList.billName')}
        autoCorrect={false}
        next="price"
      />
      <RupiahField form={form} name="price" label={t('priceList.price')} hint={t('priceList.priceHint')} />
      {kind === 'test' && (
        <>
          <ChoiceField
            form={form}
            name="orderKind"
            label={t('priceList.performedBy')}
            options={orderKinds.map((value) => ({ value, label: t(`orders.kind.${value}`) }))}
          />
          <TextField
            form={form}
            name="category"
            label={t('priceList.category')}
            placeholder={t('priceList.categoryPlaceholder')}
            isOptional
          />
          <AnalyteFields form={form} />
        </>
      )}
    </FormScreen>
  );
}

function ProcedureCodeField({ form }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'icd9cm' });
  function selectCode({ code, text }) {
    field.onChange(code);
    if (!form.getValues('name').trim()) form.setValue('name', text);
  }
  return (
    <Field label={t('priceList.procedureCode')} error={fieldState.error?.message}>
      <Button
        variant="outline"
        icon={SearchIcon}
        label={field.value ?? t('priceList.findProcedure')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CodePicker
          system="icd9cm"
          selectedCodes={field.value ? [field.value] : []}
          onSelect={selectCode}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
