import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  DateField,
  FormScreen,
  Header,
  Icon,
  ListRow,
  QueryScreen,
  SelectField,
  showToast,
  SwitchField,
  TextField,
} from '../../components';
import { useRegistration, useSavePatient } from '../../hooks/queries/useRegistration';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { formatAge, formatDate, getLocalDate, joinDetails } from '../../utils/format';
import { PatientFormEligibility } from '../insurance/EligibilityCheck';
import { DuplicateSheet } from './DuplicateSheet';
import {
  BACKGROUND_FIELDS,
  buildNewborn,
  CHOICE_FIELDS,
  getFieldLabel,
  patientSchema,
  toFormValues,
} from './patientFields';

export function NewPatientScreen({ navigation }) {
  const { t } = useTranslation();
  return <PatientForm title={t('registration.newPatient')} initialPatient={{}} navigation={navigation} />;
}

/** `route.params.patientId` is the mother. */
export function NewbornScreen({ navigation, route }) {
  const { t } = useTranslation();
  const title = t('registration.registerNewborn');
  return (
    <QueryScreen query={useRegistration(route.params.patientId)} title={title} isModal>
      {({ patient: mother }) => (
        <PatientForm
          title={title}
          subtitle={t('registration.childOf', { name: mother.name })}
          initialPatient={buildNewborn(mother)}
          navigation={navigation}
        />
      )}
    </QueryScreen>
  );
}

export function EditPatientScreen({ navigation, route }) {
  const { t } = useTranslation();
  const title = t('registration.editDetails');
  return (
    <QueryScreen query={useRegistration(route.params.patientId)} title={title} isModal>
      {({ patient }) => <PatientForm title={title} initialPatient={patient} navigation={navigation} />}
    </QueryScreen>
  );
}

/** Edits `initialPatient` if it has an ID. A new patient's form stays under Visit create, and edits that record on return. */
function PatientForm({ title, subtitle, initialPatient, navigation }) {
  const { t } = useTranslation();
  const isEditing = Boolean(initialPatient.id);
  const [patientId] = useState(() => initialPatient.id ?? createId());
  const [mrn, setMrn] = useState(initialPatient.mrn);
  const [duplicateError, setDuplicateError] = useState(null);
  const isDuplicateAllowedRef = useRef(false);
  const savePatient = useSavePatient();

  const form = useApiForm({
    schema: patientSchema,
    defaultValues: toFormValues(initialPatient),
    onSubmit(values) {
      const input = {
        id: patientId,
        motherId: initialPatient.motherId,
        allowDuplicate: isDuplicateAllowedRef.current,
        ...values,
      };
      return savePatient.mutateAsync(
        { isNew: !mrn, input },
        { onError: (error) => error.details?.patientIds && setDuplicateError(error) },
      );
    },
    onSuccess(patient) {
      if (isEditing) {
        showToast(t('registration.detailsSaved'));
        navigation.goBack();
        return;
      }
      setMrn(patient.mrn);
      form.reset(toFormValues(patient));
      form.setSaved(false);
      navigation.navigate('VisitCreate', { patientId });
    },
  });

  async function saveDespiteDuplicate() {
    setDuplicateError(null);
    isDuplicateAllowedRef.current = true;
    await form.submit();
    isDuplicateAllowedRef.current = false;
  }

  function continueWithRecord(otherPatientId) {
    setDuplicateError(null);
    // Choosing the existing record abandons the typed values, so the discard question is skipped.
    form.setSaved(true);
    if (mrn) navigation.replace('MergeReview', { patientId, otherPatientId });
    else navigation.replace('PatientDetails', { patientId: otherPatientId });
  }

  return (
    <FormScreen
      form={form}
      header={<Header isModal title={title} subtitle={joinDetails(subtitle, mrn && t('patient.mrn', { mrn }))} />}
      submitLabel={t('registration.savePatient')}
    >
      <PatientFields form={form} initialPatient={initialPatient} />
      {duplicateError && (
        <DuplicateSheet
          error={duplicateError}
          selectLabel={t(mrn ? 'duplicates.merge' : 'duplicates.useRecord')}
          onSelect={continueWithRecord}
          onSaveAnyway={saveDespiteDuplicate}
          onClose={() => setDuplicateError(null)}
        />
      )}
    </FormScreen>
  );
}

function describeBirthDate(date) {
  return joinDetails(formatDate(date, 'd MMMM yyyy'), date <= getLocalDate() && formatAge(date));
}

function PatientFields({ form, initialPatient }) {
  const { t } = useTranslation();
  const [showsBackground, setShowsBackground] = useState(BACKGROUND_FIELDS.some((field) => initialPatient[field]));
  const sexes =
    initialPatient.motherId || initialPatient.sex === 'unknown' ? ['female', 'male', 'unknown'] : ['female', 'male'];
  const bindField = (name) => ({ form, name, label: getFieldLabel(name) });
  return (
    <>
      <TextField {...bindField('name')} autoCapitalize="words" autoCorrect={false} next="birthDate" />
      <DateField {...bindField('birthDate')} describeDate={describeBirthDate} next="nationalId" />
      <SwitchField form={form} name="birthDateEstimated" label={t('registration.birthDateEstimated')} />
      <ChoiceField {...bindField('sex')} options={sexes.map((value) => ({ value, label: t(`sex.${value}`) }))} />
      <TextField {...bindField('nationalId')} isOptional inputMode="numeric" next="insuranceNo" />
      <TextField {...bindField('insuranceNo')} isOptional inputMode="numeric" next="phone" />
      <PatientFormEligibility form={form} />
      <TextField {...bindField('phone')} isOptional inputMode="tel" next="address" />
      <TextField {...bindField('address')} isOptional multiline />
      {showsBackground ? (
        <>
          {Object.entries(CHOICE_FIELDS).map(([field, values]) => (
            <SelectField
              key={field}
              {...bindField(field)}
              isOptional
              options={[
                { value: '', label: t('registration.notRecorded') },
                ...values.map((value) => ({ value, label: t(`registration.${field}Options.${value}`) })),
              ]}
            />
          ))}
          <TextField {...bindField('occupation')} isOptional />
        </>
      ) : (
        <ListRow
          title={t('registration.moreDetails')}
          subtitle={t('registration.moreDetailsHint')}
          trailing={<Icon icon={ChevronDownIcon} size={18} color="$textSecondary" />}
          borderTopWidth={1}
          onPress={() => setShowsBackground(true)}
        />
      )}
    </>
  );
}
