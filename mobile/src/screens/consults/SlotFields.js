import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoicePills,
  ErrorNotice,
  Field,
  PillRow,
  Row,
  SkeletonBlock,
  Text,
  TextButton,
  Touchable,
  View,
} from '../../components';
import { useBookedSlots } from '../../hooks/queries/useConsults';
import { useNow } from '../../hooks/useNow';
import { getDayPart, listSlots } from '../../utils/consult';
import { formatDate, formatTime, getLocalDate, getTimeZone } from '../../utils/format';
import { addDays } from '../../utils/time';

const BOOKABLE_DAY_COUNT = 92;
const DURATIONS = [15, 30, 45, 60];
const COLUMN_COUNT = 4;

function getCellStyle(isSelected) {
  return {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: '$control',
    borderColor: isSelected ? '$text' : '$border',
    backgroundColor: isSelected ? '$text' : '$surface',
  };
}

function DayStrip({ today, selectedDate, onSelect }) {
  return (
    <PillRow>
      {Array.from({ length: BOOKABLE_DAY_COUNT }, (_, index) => addDays(today, index)).map((date) => {
        const isSelected = date === selectedDate;
        const captionColor = isSelected ? '$background' : '$textSecondary';
        return (
          <Touchable
            key={date}
            role="radio"
            label={formatDate(date, 'EEEE d MMMM')}
            isSelected={isSelected}
            onPress={() => onSelect(date)}
            minWidth={56}
            padding={8}
            {...getCellStyle(isSelected)}
          >
            <Text variant="caption" color={captionColor}>
              {formatDate(date, 'EEE')}
            </Text>
            <Text variant="figure" color={isSelected ? '$background' : '$text'}>
              {formatDate(date, 'd')}
            </Text>
            <Text variant="caption" color={captionColor}>
              {formatDate(date, 'MMM')}
            </Text>
          </Touchable>
        );
      })}
    </PillRow>
  );
}

function SlotGrid({ slots, selectedSlotAt, onSelect }) {
  const { t } = useTranslation();
  if (slots.length === 0) return <Text color="$textSecondary">{t('consults.book.timesPassed')}</Text>;
  return (
    <View role="radiogroup" aria-label={t('consults.book.time')} flexDirection="row" flexWrap="wrap" margin={-3}>
      {slots.map(({ slotAt, isTaken }) => {
        const isSelected = slotAt === selectedSlotAt && !isTaken;
        const time = formatTime(slotAt);
        return (
          <View key={slotAt} width={`${100 / COLUMN_COUNT}%`} padding={3}>
            <Touchable
              role="radio"
              label={isTaken ? t('consults.book.takenTime', { time }) : time}
              isSelected={isSelected}
              disabled={isTaken}
              onPress={() => onSelect(slotAt)}
              minHeight="$target"
              {...getCellStyle(isSelected)}
              {...(isTaken && { backgroundColor: '$background' })}
            >
              <Text
                fontFamily="$medium"
                color={isSelected ? '$background' : '$text'}
                {...(isTaken && { color: '$textMuted', textDecorationLine: 'line-through' })}
              >
                {time}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

/** Sets the form's `slotAt` and `durationMinutes`. The slot of `movedConsultId` counts as free. */
export function SlotFields({ form, movedConsultId }) {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = getTimeZone();
  const today = getLocalDate(now);
  const [date, setDate] = useState(today);
  const [dayPart, setDayPart] = useState(getDayPart(now, timeZone));
  const { field: slotField, fieldState } = useController({ control: form.control, name: 'slotAt' });
  const { field: durationField } = useController({ control: form.control, name: 'durationMinutes' });
  const bookedQuery = useBookedSlots(date);
  const bookedSlots = bookedQuery.data?.filter(({ consultId }) => consultId !== movedConsultId);

  function selectDate(selectedDate) {
    setDate(selectedDate);
    setDayPart(selectedDate === today ? getDayPart(now, timeZone) : 'morning');
    form.resetField('slotAt');
  }

  function selectDuration(minutes) {
    durationField.onChange(minutes);
    form.resetField('slotAt');
  }

  return (
    <>
      <Field label={t('consults.book.day')}>
        <DayStrip today={today} selectedDate={date} onSelect={selectDate} />
      </Field>
      <Field label={t('consults.book.length')}>
        <Row flexWrap="wrap" gap={6} rowGap={8} paddingVertical={4}>
          <ChoicePills
            options={DURATIONS.map((value) => ({ value, label: t('time.minutes', { count: value }) }))}
            value={durationField.value}
            onChange={selectDuration}
          />
        </Row>
      </Field>
      <Field label={t('consults.book.time')} note={timeZone} error={fieldState.error?.message}>
        <Row flexWrap="wrap" gap={6} rowGap={8} paddingVertical={4}>
          <ChoicePills
            options={['morning', 'afternoon', 'evening', 'night'].map((value) => ({
              value,
              label: t(`consults.book.dayParts.${value}`),
            }))}
            value={dayPart}
            onChange={setDayPart}
          />
        </Row>
        {bookedSlots && (
          <SlotGrid
            slots={listSlots({ date, dayPart, durationMinutes: durationField.value, bookedSlots, now, timeZone })}
            selectedSlotAt={slotField.value}
            onSelect={slotField.onChange}
          />
        )}
        {bookedQuery.isPending && <SkeletonBlock role="progressbar" aria-label={t('states.loading')} height={194} />}
        {bookedQuery.isLoadingError && (
          <Row>
            <View flex={1}>
              <ErrorNotice error={bookedQuery.error} />
            </View>
            <TextButton label={t('common.retry')} onPress={() => bookedQuery.refetch()} />
          </Row>
        )}
      </Field>
    </>
  );
}
