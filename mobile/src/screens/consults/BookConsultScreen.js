import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, PatientHeader, QueryScreen, SelectField, showToast, Text, View } from '../../components';
import { useConsultRoom } from '../../hooks/queries/useConsultRoom';
import { useBookConsult, useChangeConsult, usePatientAccount } from '../../hooks/queries/useConsults';
import { useUnits } from '../../hooks/queries/useHome';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { formatSlot } from '../../utils/consult';
import { getTimeZone } from '../../utils/format';
import { requiredChoice } from '../../utils/schemas';
import { AccountLinkForm } from './AccountLinkForm';
import { SlotFields } from './SlotFields';

const DEFAULT_DURATION_MINUTES = 15;

const slotSchema = z.object({ slotAt: requiredChoice, durationMinutes: z.number() });

function SlotSummary({ form }) {
  const { t } = useTranslation();
  const { slotAt, durationMinutes } = useWatch({ control: form.control });
  return (
    <Text variant={slotAt ? 'strong' : 'secondary'} lineHeight={21} textAlign="center">
      {slotAt ? formatSlot({ slotAt, durationMinutes, timeZone: getTimeZone() }) : t('consults.book.chooseTime')}
    </Text>
  );
}

function SlotFormScreen({ form, patient, title, hint, submitLabel, movedConsultId, children }) {
  return (
    <FormScreen
      form={form}
      header={<PatientHeader isModal patient={patient} />}
      footer={<SlotSummary form={form} />}
      submitLabel={submitLabel}
    >
      <View gap={2}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="secondary">{hint}</Text>
      </View>
      {children}
      <SlotFields form={form} movedConsultId={movedConsultId} />
    </FormScreen>
  );
}

/** Asks for the patient's email first, if none is linked. */
export function BookConsultScreen({ route }) {
  const { t } = useTranslation();
  const query = usePatientAccount(route.params.patientId);
  return (
    <QueryScreen query={query} title={t('consults.book.title')} isModal>
      {({ patient, link }) =>
        link ? <BookingForm patient={patient} email={link.email} /> : <AccountLinkForm patient={patient} />
      }
    </QueryScreen>
  );
}

function BookingForm({ patient, email }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [consultId] = useState(createId);
  const bookConsult = useBookConsult();
  const units = useUnits().filter(({ kind }) => kind === 'outpatient');
  const onlyUnitId = units.length === 1 ? units[0].id : undefined;
  const form = useApiForm({
    schema: onlyUnitId ? slotSchema : slotSchema.extend({ unitId: requiredChoice }),
    defaultValues: { slotAt: null, durationMinutes: DEFAULT_DURATION_MINUTES, unitId: null },
    onSubmit: (values) =>
      bookConsult.mutateAsync({ id: consultId, patientId: patient.id, unitId: onlyUnitId, ...values }),
    onSuccess() {
      showToast(t('consults.book.done'));
      navigation.replace('ConsultRoom', { consultId });
    },
  });
  return (
    <SlotFormScreen
      form={form}
      patient={patient}
      title={t('consults.book.title')}
      hint={t('consults.book.emailHint', { email })}
      submitLabel={t('consults.book.submit')}
    >
      {!onlyUnitId && (
        <SelectField
          form={form}
          name="unitId"
          label={t('consults.book.unit')}
          options={units.map(({ id, name }) => ({ value: id, label: name }))}
          emptyMessage={t('consults.book.noUnit')}
        />
      )}
    </SlotFormScreen>
  );
}

export function MoveConsultScreen({ route }) {
  const { t } = useTranslation();
  const query = useConsultRoom(route.params.consultId);
  return (
    <QueryScreen query={query} title={t('consults.move.title')} isModal>
      {({ consult }) => <MoveForm consult={consult} />}
    </QueryScreen>
  );
}

function MoveForm({ consult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveConsult = useChangeConsult(consult.id, 'move');
  const form = useApiForm({
    schema: slotSchema,
    defaultValues: { slotAt: null, durationMinutes: consult.durationMinutes },
    onSubmit: moveConsult.mutateAsync,
    onSuccess() {
      showToast(t('consults.move.done'));
      navigation.goBack();
    },
  });
  return (
    <SlotFormScreen
      form={form}
      patient={consult.patient}
      title={t('consults.move.title')}
      hint={t('consults.move.current', { slot: formatSlot(consult) })}
      submitLabel={t('consults.move.title')}
      movedConsultId={consult.id}
    />
  );
}
