import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorNotice, Field, FieldMessage, Notice, SelectField, SkeletonBlock } from '../../components';
import { MONITORED_UNIT_KINDS } from '../../constants/roles';
import { useBeds, useCareUnits, useDoctors } from '../../hooks/queries/useHome';
import { buildFieldError, requiredChoice } from '../../utils/schemas';
import { BedGrid, describeFreeBeds } from './BedGrid';

const optionalId = z
  .string()
  .nullable()
  .transform((id) => id ?? undefined);

/** Returns the schema of AssignmentFields and the fields in `shape`. What is required depends on the unit's kind. */
export function buildAssignmentSchema(careUnits, shape) {
  const getKind = ({ unitId }) => careUnits.find(({ id }) => id === unitId)?.kind;
  return z
    .object({ unitId: requiredChoice, bedId: optionalId, doctorId: optionalId, ...shape })
    .refine((values) => values.bedId || getKind(values) !== 'inpatient', {
      path: ['bedId'],
      ...buildFieldError('chooseBed'),
    })
    .refine((values) => values.doctorId || getKind(values) === 'emergency', {
      path: ['doctorId'],
      ...buildFieldError('choose'),
    });
}

/** The fields `unitId`, `doctorId` and `bedId` of a visit form. `children` go under the unit. */
export function AssignmentFields({ form, currentBedId, children }) {
  const { t } = useTranslation();
  const { careUnits } = useCareUnits();
  const doctorsQuery = useDoctors();
  const unitId = useWatch({ control: form.control, name: 'unitId' });
  const unit = careUnits.find(({ id }) => id === unitId);

  const { subscribe, getValues, setValue } = form;
  useEffect(() => {
    const clearBed = ({ name }) => name === 'unitId' && setValue('bedId', null, { shouldDirty: true });
    return subscribe({ name: 'unitId', formState: { values: true }, callback: clearBed });
  }, [subscribe, setValue]);

  const onlyDoctorId = doctorsQuery.data?.length === 1 ? doctorsQuery.data[0].id : undefined;
  const needsDoctor = Boolean(unit) && unit.kind !== 'emergency';
  useEffect(() => {
    if (onlyDoctorId && needsDoctor && !getValues('doctorId')) setValue('doctorId', onlyDoctorId);
  }, [onlyDoctorId, needsDoctor, getValues, setValue]);

  const isInUnit = ({ unitIds }) => !unit || unitIds.length === 0 || unitIds.includes(unitId);
  const doctorOptions = [...(doctorsQuery.data ?? [])]
    .sort((a, b) => isInUnit(b) - isInUnit(a))
    .map((doctor) => ({
      value: doctor.id,
      label: doctor.name,
      description: isInUnit(doctor) ? undefined : t('registration.otherUnitDoctor'),
    }));

  return (
    <>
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
      {children}
      <SelectField
        form={form}
        name="doctorId"
        label={t('registration.doctor')}
        isOptional={unit?.kind === 'emergency'}
        emptyMessage={t(
          doctorsQuery.data ? 'registration.noDoctors' : doctorsQuery.error ? 'states.loadFailed' : 'states.loading',
        )}
        options={doctorOptions}
      />
      {MONITORED_UNIT_KINDS.includes(unit?.kind) && <BedField form={form} unit={unit} currentBedId={currentBedId} />}
    </>
  );
}

function BedField({ form, unit, currentBedId }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'bedId' });
  const query = useBeds(unit.id);
  const beds = query.data?.filter(({ active }) => active);
  const isRequired = unit.kind === 'inpatient';
  if (!isRequired && !beds?.length) return null;

  function renderBeds() {
    if (!beds)
      return query.error ? <ErrorNotice error={query.error} /> : <SkeletonBlock height={118} borderRadius={12} />;
    if (beds.length === 0) return <Notice tone="caution" message={t('registration.noBeds')} />;
    const selectBed = ({ id }) => field.onChange(id === field.value && !isRequired ? null : id);
    return <BedGrid isPicker beds={beds} selectedBedId={field.value} currentBedId={currentBedId} onPress={selectBed} />;
  }

  return (
    <Field
      label={t(isRequired ? 'registration.bed' : 'registration.optionalBed')}
      note={beds?.length > 0 && describeFreeBeds(beds)}
    >
      <FieldMessage error={fieldState.error?.message} />
      {renderBeds()}
    </Field>
  );
}
