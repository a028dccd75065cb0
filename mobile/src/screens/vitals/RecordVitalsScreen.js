import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import {
  ChartHeader,
  ChoiceField,
  ChoicePills,
  Divider,
  FieldMessage,
  Footer,
  Notice,
  QueryScreen,
  requestConfirmation,
  Row,
  ScoreBadge,
  Screen,
  ScrollContent,
  showToast,
  SubmitButton,
  SwitchField,
  Text,
  TextButton,
  TextField,
  View,
} from '../../components';
import { CONSCIOUSNESS_LEVELS } from '../../constants/vitals';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { saveReading } from '../../hooks/queries/useVitals';
import { useApiForm } from '../../hooks/useApiForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOfflineOpenAudit } from '../../hooks/useOfflineOpenAudit';
import { createId } from '../../lib/adapters';
import { vibrateWarning } from '../../lib/haptics';
import { i18n } from '../../lib/i18n';
import { findEntry } from '../../offline/uploads';
import { useIsOffline } from '../../store/connection';
import { listValidReadings } from '../../utils/chart';
import { getLocalDate, joinDetails } from '../../utils/format';
import { describeScore } from '../../utils/vitalsText';
import { assessReading, getUnscoredReason } from '../../utils/warningScore';
import { TakenAtPicker } from './TakenAtPicker';
import { VitalInput } from './VitalInput';
import { buildFormValues, parseReading, vitalsSchema } from './vitalsForm';

const FOOTER_HEIGHT = 140;
const FIELD_ROWS = [
  ['rr', 'spo2'],
  ['sbp', 'dbp'],
  ['hr', 'tempC'],
];

/**
 * `rejectedEntryId` names a queued reading to correct. `roundStops` lists the `{ patientId, visitId }` that follow
 * this patient in a round.
 */
export function RecordVitalsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId, visitId, rejectedEntryId, roundStops } = route.params;
  const query = useVisitRecord(patientId, visitId);
  // Outside a round, the chart that this screen was opened from has audited the read.
  useOfflineOpenAudit(query, roundStops && query.data?.chart.patient);

  function leaveScreen() {
    const [nextStop, ...laterStops] = roundStops ?? [];
    if (nextStop) navigation.replace('RecordVitals', { ...nextStop, roundStops: laterStops });
    else navigation.goBack();
  }

  return (
    <QueryScreen query={query} title={t('vitals.record')} isModal>
      {({ chart, record }) => (
        <VitalsForm
          chart={chart}
          record={record}
          rejectedEntryId={rejectedEntryId}
          remainingCount={roundStops?.length}
          onDone={leaveScreen}
        />
      )}
    </QueryScreen>
  );
}

function describeWhomToCall(visit, isUploaded) {
  const name = visit.doctorName ?? i18n.t('vitals.doctorOnDuty');
  return i18n.t(isUploaded ? 'vitals.callAfterAlert' : 'vitals.callWithoutAlert', { name });
}

async function announceResult({ patient }, { visit }, { reading, isUploaded }) {
  if (!reading.alertReason) {
    showToast(
      joinDetails(
        i18n.t(isUploaded ? 'vitals.saved' : 'vitals.savedOnPhone', { name: patient.name }),
        describeScore(reading),
      ),
    );
    return;
  }
  vibrateWarning();
  await requestConfirmation({
    title: i18n.t(`vitals.responses.${reading.response}`),
    message: `${patient.name}: ${describeScore(reading)}.\n\n${describeWhomToCall(visit, isUploaded)}`,
    confirmLabel: i18n.t('vitals.understood'),
    cancelLabel: null,
  });
}

function VitalsForm({ chart, record, rejectedEntryId, remainingCount, onDone }) {
  const { t } = useTranslation();
  const { patient } = chart;
  const isOffline = useIsOffline();
  const [readingId] = useState(() => rejectedEntryId ?? createId());
  const [wasPregnant] = useState(record.pregnant);
  const [defaultValues] = useState(() =>
    buildFormValues({ pregnant: wasPregnant, ...findEntry(rejectedEntryId)?.payload }),
  );

  async function submitReading({ pregnant, ...values }) {
    const unscoredReason = getUnscoredReason(patient.birthDate, getLocalDate(values.takenAt), pregnant);
    // An unchanged switch is not sent, so that a stale chart cannot undo a colleague's change.
    const pregnancyChange = pregnant === wasPregnant ? {} : { pregnant };
    const input = { id: readingId, visitId: record.visit.id, ...values, ...pregnancyChange };
    const result = await saveReading(input, { patient, spo2Scale: record.spo2Scale, unscoredReason });
    if (result.rejection) throw new ApiError(result.rejection);
    return result;
  }
  const form = useApiForm({
    schema: vitalsSchema,
    defaultValues,
    onSubmit: submitReading,
    onSuccess: (result) => announceResult(chart, record, result).then(onDone),
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  useDiscardGuard(isDirty, form.isSavedRef);

  const [isPregnant, hasUnmeasured] = useWatch({ control: form.control, name: ['pregnant', 'hasUnmeasured'] });
  const unscoredReason = getUnscoredReason(patient.birthDate, getLocalDate(), isPregnant);
  const previous = listValidReadings(record).find(({ id }) => id !== readingId);
  const inputProps = { form, previous, spo2Scale: unscoredReason ? undefined : record.spo2Scale };
  const fieldNames = FIELD_ROWS.flat();

  return (
    <Screen>
      <ChartHeader
        isModal
        chart={chart}
        record={record}
        trailing={remainingCount > 0 && <TextButton label={t('round.skip')} onPress={onDone} />}
      />
      <ScrollContent gap={12} footerHeight={FOOTER_HEIGHT}>
        {isOffline && <Notice icon={WifiOffIcon} message={t('vitals.offline')} />}
        <Row justifyContent="space-between">
          <View flex={1}>
            <Text variant="heading">{t('vitals.record')}</Text>
            {remainingCount > 0 && <Text variant="secondary">{t('round.remaining', { count: remainingCount })}</Text>}
          </View>
          <TakenAtPicker form={form} />
        </Row>
        <FieldMessage error={errors.takenAt && t('vitals.timeRefused', { cause: errors.takenAt.message })} />
        {FIELD_ROWS.map((names) => (
          <Row key={names[0]} gap={10} alignItems="flex-start">
            {names.map((name) => (
              <VitalInput
                key={name}
                name={name}
                next={fieldNames[fieldNames.indexOf(name) + 1]}
                autoFocus={name === 'rr'}
                {...inputProps}
              />
            ))}
          </Row>
        ))}
        <OxygenField form={form} />
        <ChoiceField
          form={form}
          name="consciousness"
          label={t('vitals.long.consciousness')}
          options={CONSCIOUSNESS_LEVELS.map((value) => ({ value, label: t(`vitals.levels.${value}`) }))}
        />
        <Divider marginTop={4} />
        <SwitchField form={form} name="concerned" label={t('vitals.concerned')} hint={t('vitals.concernedHint')} />
        <SwitchField
          form={form}
          name="hasUnmeasured"
          label={t('vitals.hasUnmeasured')}
          hint={t('vitals.hasUnmeasuredHint')}
        />
        {hasUnmeasured && <TextField form={form} name="notMeasuredReason" label={t('vitals.notMeasuredReason')} />}
        {(patient.sex !== 'male' || record.pregnant) && unscoredReason !== 'child' && (
          <SwitchField form={form} name="pregnant" label={t('vitals.pregnant')} hint={t('vitals.pregnantHint')} />
        )}
        <Row gap={10}>
          <VitalInput name="weightKg" {...inputProps} />
          <View flex={1} />
        </Row>
      </ScrollContent>
      <Footer>
        <LiveScore form={form} record={record} unscoredReason={unscoredReason} />
        <SubmitButton form={form} label={t(remainingCount > 0 ? 'round.saveAndNext' : 'vitals.save')} />
      </Footer>
    </Screen>
  );
}

function OxygenField({ form }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'onO2' });
  const options = [
    { value: false, label: t('common.no') },
    { value: true, label: t('common.yes') },
  ];
  return (
    <Row role="radiogroup" aria-label={t('vitals.long.onO2')} gap={6}>
      <View flex={1}>
        <Text variant="secondaryStrong">{t('vitals.long.onO2')}</Text>
        <FieldMessage error={fieldState.error?.message} />
      </View>
      <ChoicePills isLarge options={options} value={field.value} onChange={field.onChange} />
    </Row>
  );
}

function LiveScore({ form, record, unscoredReason }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const values = useWatch({ control: form.control });
  const typedReading = parseReading(values);
  const assessment = assessReading(typedReading, { spo2Scale: record.spo2Scale, unscoredReason });
  const reading = { ...assessment, unscoredReason };
  if (typedReading.onO2 === undefined && !unscoredReason) {
    Object.assign(reading, { incomplete: true, ewsBand: reading.ewsBand === 'low' ? undefined : reading.ewsBand });
  }

  const isUnfinished = reading.incomplete && !values.hasUnmeasured && !reading.alertReason && !unscoredReason;
  const name = record.visit.doctorName ?? t('vitals.doctorOnDuty');
  const alertText = t(isOffline ? 'vitals.willNotAlert' : 'vitals.willAlert', { name });
  const scoreText = joinDetails(
    describeScore(reading),
    record.spo2Scale === 2 && !unscoredReason && t('vitals.scale2'),
  );
  return (
    <Row gap={12} aria-live="polite">
      <ScoreBadge reading={isUnfinished && reading.ews === 0 ? undefined : reading} />
      <View flex={1}>
        <Text variant="strong">
          {isUnfinished ? t('vitals.warningScore') : t(`vitals.responses.${reading.response}`)}
        </Text>
        <Text variant="secondary">
          {isUnfinished ? t('vitals.fillIn') : reading.alertReason ? alertText : scoreText}
        </Text>
      </View>
    </Row>
  );
}
