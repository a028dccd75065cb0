import { useNavigation } from '@react-navigation/native';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UserSearchIcon from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ChoiceField,
  DateField,
  EmptyState,
  FormScreen,
  FormSheet,
  Header,
  ListRow,
  PatientHeader,
  QueryList,
  requestConfirmation,
  Screen,
  SearchField,
  Text,
  TextField,
  View,
} from '../../components';
import { MedicineSheet, SuggestionPills } from '../../components/prescriptions';
import {
  useCreatePharmacyPatient,
  usePharmacyPatientSearch,
  useRecordOutsidePrescription,
} from '../../hooks/queries/useDispensing';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { formatDate, formatIdentity, formatMoney, joinDetails } from '../../utils/format';
import { describeRegimen, toLineInput } from '../../utils/prescription';
import { buildOptionalText, buildRequiredText } from '../../utils/schemas';
import { patientSchema } from '../registration/patientFields';
import { ItemPicker } from './ItemPicker';
import { LinesField, requiredLines } from './LinesField';
import { PharmacyUnitGate } from './PharmacyUnitGate';

const newPatientSchema = patientSchema.pick({ name: true, birthDate: true, sex: true });

const prescriptionSchema = z.object({
  prescriberName: buildRequiredText(120),
  reportedAllergy: buildOptionalText(120),
  items: requiredLines,
});

/** Finds or registers the patient, then takes the prescription and opens it for dispensing. */
export function OutsidePrescriptionScreen() {
  const { t } = useTranslation();
  const [patient, setPatient] = useState(null);
  return (
    <PharmacyUnitGate title={t('visitChannel.outsidePrescription')}>
      {() => (patient ? <OutsidePrescriptionForm patient={patient} /> : <PatientStep onSelect={setPatient} />)}
    </PharmacyUnitGate>
  );
}

function PatientStep({ onSelect }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isRegistering, setIsRegistering] = useState(false);
  return (
    <Screen>
      <Header isModal title={t('visitChannel.outsidePrescription')} subtitle={t('pharmacy.whoIsItFor')}>
        <SearchField autoFocus placeholder={t('patients.searchPlaceholder')} onSearch={setSearch} />
      </Header>
      <View paddingHorizontal="$screen">
        <ListRow icon={UserPlusIcon} title={t('pharmacy.newPatient')} onPress={() => setIsRegistering(true)} />
      </View>
      <QueryList
        query={usePharmacyPatientSearch(search)}
        renderItem={(patient) => (
          <ListRow
            title={patient.name}
            subtitle={joinDetails(
              formatIdentity(patient),
              !patient.birthDateEstimated && t('patient.born', { date: formatDate(patient.birthDate) }),
            )}
            onPress={() => onSelect(patient)}
          />
        )}
        empty={
          <EmptyState
            icon={UserSearchIcon}
            title={t(search ? 'pharmacy.noPatientFound' : 'pharmacy.findPatient')}
            message={t('pharmacy.findPatientHint')}
          />
        }
      />
      {isRegistering && (
        <NewPatientSheet
          initialName={/\d/.test(search) ? '' : search}
          onSaved={onSelect}
          onClose={() => setIsRegistering(false)}
        />
      )}
    </Screen>
  );
}

function NewPatientSheet({ initialName, onSaved, onClose }) {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const createPatient = useCreatePharmacyPatient();
  async function registerPatient(values) {
    try {
      return await createPatient.mutateAsync({ id, ...values });
    } catch (error) {
      const confirmation = {
        title: t('pharmacy.similarPatientTitle'),
        message: t('pharmacy.similarPatientMessage'),
        confirmLabel: t('pharmacy.differentPerson'),
      };
      if (error.code !== 'possibleDuplicate' || !(await requestConfirmation(confirmation))) throw error;
      return createPatient.mutateAsync({ id, ...values, allowDuplicate: true });
    }
  }
  const form = useApiForm({
    schema: newPatientSchema,
    defaultValues: { name: initialName, birthDate: '', sex: null },
    onSubmit: registerPatient,
    onSuccess: onSaved,
  });
  return (
    <FormSheet form={form} title={t('pharmacy.newPatient')} submitLabel={t('pharmacy.savePatient')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('patient.name')}
        autoCapitalize="words"
        autoCorrect={false}
        next="birthDate"
      />
      <DateField form={form} name="birthDate" label={t('patient.birthDate')} />
      <ChoiceField
        form={form}
        name="sex"
        label={t('patient.sex')}
        options={['female', 'male'].map((value) => ({ value, label: t(`sex.${value}`) }))}
      />
    </FormSheet>
  );
}

function OutsidePrescriptionForm({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(createId);
  const recordPrescription = useRecordOutsidePrescription();
  const form = useApiForm({
    schema: prescriptionSchema,
    defaultValues: { prescriberName: '', reportedAllergy: '', items: [] },
    onSubmit: (values) =>
      recordPrescription.mutateAsync({ id, patientId: patient.id, ...values, items: values.items.map(toLineInput) }),
    onSuccess: () => navigation.replace('Dispense', { prescriptionId: id }),
  });
  const lines = useWatch({ control: form.control, name: 'items' });
  const totalPrice = lines.reduce((total, { qty, price }) => total + qty * price, 0);
  return (
    <FormScreen
      form={form}
      header={<PatientHeader isModal patient={patient} />}
      submitLabel={t('pharmacy.saveOutside')}
    >
      <Text variant="heading" role="heading">
        {t('visitChannel.outsidePrescription')}
      </Text>
      <TextField
        form={form}
        name="prescriberName"
        label={t('pharmacy.prescribingDoctor')}
        autoCapitalize="words"
        autoCorrect={false}
        next="reportedAllergy"
      />
      <View gap={4}>
        <TextField
          form={form}
          name="reportedAllergy"
          label={t('pharmacy.reportedAllergy')}
          hint={t('pharmacy.reportedAllergyHint')}
          isOptional
          autoCorrect={false}
        />
        <SuggestionPills form={form} name="reportedAllergy" suggestions={[t('pharmacy.noAllergy')]} />
      </View>
      <LinesField
        form={form}
        name="items"
        trailing={totalPrice > 0 ? t('stock.total', { amount: formatMoney(totalPrice) }) : undefined}
        describeLine={(line) => `${describeRegimen(line)}\n${formatMoney(line.qty * line.price)}`}
        Picker={ItemPicker}
        LineSheet={MedicineSheet}
      />
    </FormScreen>
  );
}
