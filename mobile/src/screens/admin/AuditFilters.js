import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField, OptionSheet, Pill, Row, Sheet, SubmitButton, TextField } from '../../components';
import { useMembers } from '../../hooks/queries/useAdministration';
import { useApiForm } from '../../hooks/useApiForm';
import { dateRangeSchema } from '../../utils/dateRangeSchema';
import { formatDate, getLocalDate } from '../../utils/format';
import { stripSeparators, toDateInput } from '../../utils/parse';
import { buildFieldError } from '../../utils/schemas';
import { addDays } from '../../utils/time';

const patientSchema = z.object({
  mrn: z
    .string()
    .transform(stripSeparators)
    .refine((digits) => /^\d{1,6}$/.test(digits), buildFieldError('invalidMrn'))
    .transform((digits) => digits.padStart(6, '0')),
});

function describeDates({ from, to }) {
  return from === to ? formatDate(from) : `${formatDate(from, 'd MMM')} – ${formatDate(to)}`;
}

/** `filters` is `{ mrn, user, userName, from, to, showsPrefetches }`, and `onChange` receives the properties that changed. */
export function AuditFilters({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <Row flexWrap="wrap" gap={6} rowGap={8} paddingVertical={4}>
      <FilterPill
        title={t('audit.patient')}
        value={filters.mrn && t('patient.mrn', { mrn: filters.mrn })}
        sheet={PatientFilterSheet}
        onApply={onChange}
        onClear={() => onChange({ mrn: undefined })}
      />
      <FilterPill
        title={t('audit.user')}
        value={filters.userName}
        sheet={UserFilterSheet}
        onApply={onChange}
        onClear={() => onChange({ user: undefined, userName: undefined })}
      />
      <FilterPill
        title={t('audit.dates')}
        value={filters.from && describeDates(filters)}
        sheet={DateFilterSheet}
        onApply={onChange}
        onClear={() => onChange({ from: undefined, to: undefined })}
      />
      <Pill
        role="checkbox"
        label={t('audit.prefetches')}
        isSelected={filters.showsPrefetches}
        onPress={() => onChange({ showsPrefetches: !filters.showsPrefetches })}
      />
    </Row>
  );
}

/** Opens `sheet` while the filter is unset, and clears the filter otherwise. */
function FilterPill({ title, value, sheet: FilterSheet, onApply, onClear }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  function applyFilter(changes) {
    setIsOpen(false);
    onApply(changes);
  }
  if (value) {
    return (
      <Pill
        isSelected
        label={value}
        accessibilityLabel={t('audit.clearFilter', { value })}
        trailingIcon={XIcon}
        onPress={onClear}
      />
    );
  }
  return (
    <>
      <Pill label={title} trailingIcon={ChevronDownIcon} onPress={() => setIsOpen(true)} />
      {isOpen && <FilterSheet title={title} onApply={applyFilter} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PatientFilterSheet({ onApply, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useApiForm({ schema: patientSchema, defaultValues: { mrn: '' }, onSubmit: onApply });
  return (
    <Sheet {...sheetProps} footer={<SubmitButton form={form} label={t('audit.apply')} />}>
      <TextField
        form={form}
        name="mrn"
        label={t('registration.mrn')}
        hint={t('audit.mrnHint')}
        inputMode="numeric"
        autoFocus
      />
    </Sheet>
  );
}

function UserFilterSheet({ onApply, ...sheetProps }) {
  const { t } = useTranslation();
  const { data: members = [], isPending } = useMembers();
  return (
    <OptionSheet
      {...sheetProps}
      options={members.map((member) => ({ value: member.id, label: member.displayName, description: member.email }))}
      emptyMessage={t(isPending ? 'states.loading' : 'states.loadFailed')}
      onSelect={(user) => onApply({ user, userName: members.find(({ id }) => id === user).displayName })}
    />
  );
}

function DateFilterSheet({ onApply, ...sheetProps }) {
  const { t } = useTranslation();
  const today = getLocalDate();
  const form = useApiForm({
    schema: dateRangeSchema,
    defaultValues: { from: '', to: toDateInput(today) },
    onSubmit: onApply,
  });
  const presets = [
    { label: t('time.today'), from: today, to: today },
    { label: t('time.yesterday'), from: addDays(today, -1), to: addDays(today, -1) },
    ...[7, 30].map((dayCount) => ({
      label: t('audit.lastDays', { dayCount }),
      from: addDays(today, 1 - dayCount),
      to: today,
    })),
  ];
  return (
    <Sheet {...sheetProps} footer={<SubmitButton form={form} label={t('audit.apply')} />}>
      <Row flexWrap="wrap" gap={6}>
        {presets.map(({ label, ...dates }) => (
          <Pill key={label} isLarge label={label} onPress={() => onApply(dates)} />
        ))}
      </Row>
      <Row alignItems="flex-start" gap={10}>
        <DateField form={form} name="from" label={t('audit.from')} flex={1} next="to" />
        <DateField form={form} name="to" label={t('audit.to')} flex={1} />
      </Row>
    </Sheet>
  );
}
