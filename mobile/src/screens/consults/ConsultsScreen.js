import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Footer, Screen, TitleHeader } from '../../components';
import { PatientSearch } from '../patients/PatientSearch';
import { ConsultList, PeriodPills } from './ConsultList';

export function ConsultsScreen({ navigation }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('upcoming');
  return (
    <Screen>
      <TitleHeader title={t('consults.title')}>
        <PeriodPills period={period} onChange={setPeriod} />
      </TitleHeader>
      <ConsultList
        key={period}
        participant="doctor"
        period={period}
        onSelect={({ id }) => navigation.navigate('ConsultRoom', { consultId: id })}
      />
      <Footer>
        <Button
          icon={CalendarPlusIcon}
          label={t('consults.book.title')}
          onPress={() => navigation.navigate('ConsultPatientSearch')}
        />
      </Footer>
    </Screen>
  );
}

export function ConsultPatientSearchScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <PatientSearch
      title={t('consults.book.choosePatient')}
      onSelect={({ patient }) => navigation.replace('BookConsult', { patientId: patient.id })}
    />
  );
}
