import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, Footer } from '../../components';
import { PatientSearch } from '../patients/PatientSearchScreen';

export function RegistrationScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <PatientSearch
      title={t('registration.title')}
      onSelect={({ patient }) => navigation.navigate('PatientDetails', { patientId: patient.id })}
    >
      <Footer>
        <Button
          icon={PlusIcon}
          label={t('registration.newPatient')}
          onPress={() => navigation.navigate('PatientForm')}
        />
      </Footer>
    </PatientSearch>
  );
}
