import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField, FormScreen, PatientHeader, QueryScreen, SelectField, showToast, Text } from '../../components';
import { useBeds, useCareUnits, useDoctors } from '../../hooks/queries/useHome';
import { useCreateVisit, usePatient } from '../../hooks/queries/usePatients';
import { useAccess } from '../../hooks/useAccess';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { formatLocation } from '../../utils/format';
import { requiredChoice } from '../../utils/schemas';
import { VisitFormEligibility } from '../insurance/EligibilityCheck';

const schema = z.object({
  unitId: requiredChoice,
  payer: requiredChoice,
  doctorId: z.string().nullable(),
  bedId: z.string().nullable(),
});

export function VisitCreateScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={usePatient(route.params.patientId)} title={t('registration.newVisit')}>
      {(patient) => <VisitForm patient={patient} onCreated={() => navigation.popToTop()} />}
    </QueryScreen>
  );
}

function VisitForm({ patient, onCreated }) {
  const { t } = useTranslation();
  const [visitId] = useState(createId);
  const { careUnits } = useCareUnits();
  const payers = useAccess().hasModule('insurance') ? ['general', 'insurance'] : ['general'];
  const createVisit = useCreateVisit();
  const form = useApiForm({
    schema,
    defaultValues: { unitId: null, payer: 'general', doctorId: null, bedId: null },
    onSubmit: ({ doctorId, bedId, ...values }) =>
      createVisit.mutateAsync({
        id: visitId,
        patientId: patient.id,
        doctorId: doctorId ?? undefined,
        bedId: beds.find(({ id }) => id === bedId)?.id,
        ...values,
      }),
    onSuccess(visit) {
      showToast(t('registration.visitOpened', { name: patient.name, location: formatLocation(visit) }));
      onCreated();
    },
  });
  const unitId = useWatch({ control: form.control, name: 'unitId' });
  const unitKind = careUnits.find(({ id }) => id === unitId)?.kind;
  const doctors = useDoctors().data ?? [];
  const beds = (useBeds(unitId).data ?? []).filter((bed) => bed.active);

  return (
    <FormScreen form={form} header={<PatientHeader patient={patient} />} submitLabel={t('registration.openVisit')}>
      <Text variant="heading">{t('registration.newVisit')}</Text>
      <SelectField
        form={form}
        name="unitId"
        label={t('patients.unit')}
        emptyMessage={t('registration.noUnits')}
        options={careUnits.map(({ id, name, kind }) => ({
          value: id,
          label: name,
          description: t(`unitKind.${kind}`),
        }))}
      />
      {unitKind === 'inpatient' && (
        <SelectField
          form={form}
          name="bedId"
          label={t('registration.bed')}
          emptyMessage={t('registration.noBeds')}
          options={beds.map(({ id, name, occupied }) => ({
            value: id,
            label: name,
            description: t(occupied ? 'registration.occupied' : 'registration.free'),
            disabled: occupied,
          }))}
        />
      )}
      <SelectField
        form={form}
        name="doctorId"
        label={t('registration.doctor')}
        isOptional={unitKind === 'emergency'}
        emptyMessage={t('registration.noDoctors')}
        options={doctors.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ChoiceField
        form={form}
        name="payer"
        label={t('registration.payer')}
        options={payers.map((value) => ({ value, label: t(`payer.${value}`) }))}
      />
      <VisitFormEligibility form={form} patient={patient} />
    </FormScreen>
  );
}
