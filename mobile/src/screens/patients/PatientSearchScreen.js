import { useTranslation } from 'react-i18next';

import { Button, Footer } from '../../components';
import { useIsOffline } from '../../store/connection';
import { PatientSearch } from './PatientSearch';

export function PatientSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <PatientSearch
      title={t('tabs.search')}
      onSelect={({ patient }) => navigation.navigate('Chart', { patientId: patient.id })}
    >
      {isOffline && (
        <Footer isAboveTabBar>
          <Button label={t('patients.searchStored')} onPress={() => navigation.navigate('Patients')} />
        </Footer>
      )}
    </PatientSearch>
  );
}
