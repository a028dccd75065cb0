import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField, FormSheet, Pill, Row, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useNow } from '../../hooks/useNow';
import { formatDuration, formatRecentTime, formatTime, getLocalDate, getTimeZone } from '../../utils/format';
import { parseTime } from '../../utils/parse';
import { buildFieldError } from '../../utils/schemas';
import { addDays, MINUTE_MS, toInstant } from '../../utils/time';

const SHORTCUT_MINUTES = [5, 15, 30, 60];

const schema = z
  .object({
    date: z.string(),
    time: z
      .string()
      .transform(parseTime)
      .refine(Boolean, { ...buildFieldError('invalidTime'), abort: true }),
  })
  .transform(({ date, time }) => ({ takenAt: toInstant(date, time, getTimeZone()) }))
  .refine(({ takenAt }) => Date.parse(takenAt) <= Date.now(), { ...buildFieldError('inFuture'), path: ['time'] });

/** Sets the form's `takenAt`, which is null for "now". */
export function TakenAtPicker({ form }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const { value: takenAt, onChange } = useController({ control: form.control, name: 'takenAt' }).field;
  const label = takenAt ? formatRecentTime(takenAt) : t('vitals.nowAt', { time: formatTime(now) });

  function selectTime(instant) {
    onChange(instant);
    setIsOpen(false);
  }
  return (
    <>
      <Pill
        label={label}
        accessibilityLabel={`${t('vitals.takenAt')}: ${label}`}
        trailingIcon={ChevronDownIcon}
        isSelected={Boolean(takenAt)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TakenAtSheet now={now} onSelect={selectTime} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function TakenAtSheet({ now, onSelect, onClose }) {
  const { t } = useTranslation();
  const today = getLocalDate(now);
  const form = useApiForm({
    schema,
    defaultValues: { date: today, time: '' },
    onSubmit: async ({ takenAt }) => takenAt,
    onSuccess: onSelect,
  });
  return (
    <FormSheet form={form} title={t('vitals.takenAt')} submitLabel={t('vitals.setTime')} onClose={onClose}>
      <Row flexWrap="wrap" gap={6}>
        <Pill isLarge label={t('vitals.now')} onPress={() => onSelect(null)} />
        {SHORTCUT_MINUTES.map((minutes) => (
          <Pill
            key={minutes}
            isLarge
            label={t('time.ago', { duration: formatDuration(minutes * MINUTE_MS) })}
            onPress={() => onSelect(new Date(Date.now() - minutes * MINUTE_MS).toISOString())}
          />
        ))}
      </Row>
      <ChoiceField
        form={form}
        name="date"
        label={t('vitals.day')}
        options={[
          { value: today, label: t('time.today') },
          { value: addDays(today, -1), label: t('time.yesterday') },
        ]}
      />
      <TextField
        form={form}
        name="time"
        label={t('vitals.time')}
        placeholder={formatTime(now)}
        hint={t('vitals.timeHint')}
        inputMode="decimal"
      />
    </FormSheet>
  );
}
