import CircleUserIcon from 'lucide-react-native/icons/circle-user';
import HospitalIcon from 'lucide-react-native/icons/hospital';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer, IconButton, ListRow, Screen, TitleHeader } from '../../components';
import { useSessionRefresh } from '../../hooks/queries/useSessionActions';
import { useSession } from '../../store/session';
import { isPatientOnly } from '../../utils/consult';
import { ConsultList, PeriodPills } from './ConsultList';

/** The first screen of a patient who is not a member anywhere. */
export function MyConsultsScreen({ navigation }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('upcoming');
  const session = useSession();
  useSessionRefresh();
  return (
    <Screen>
      <TitleHeader
        title={t('consults.myTitle')}
        trailing={
          isPatientOnly(session) && (
            <IconButton
              icon={CircleUserIcon}
              label={t('tabs.account')}
              onPress={() => navigation.navigate('Account')}
            />
          )
        }
      >
        <PeriodPills period={period} onChange={setPeriod} />
      </TitleHeader>
      <ConsultList
        key={period}
        participant="patient"
        period={period}
        onSelect={({ id }) => navigation.navigate('MyConsultRoom', { consultId: id })}
      />
      <Footer hint={t('consults.emergencyHint')} />
    </Screen>
  );
}

/** The Account row that leads a member to their own consults, or a patient to the staff side of the app. */
export function PatientAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  useSessionRefresh();
  if (!session.isPatient) return null;
  return isPatientOnly(session) ? (
    <ListRow
      icon={HospitalIcon}
      title={t('consults.staffAccess')}
      onPress={() => navigation.navigate('FacilityPicker')}
    />
  ) : (
    <ListRow
      icon={MessagesSquareIcon}
      title={t('consults.myTitle')}
      subtitle={t('consults.asPatient')}
      onPress={() => navigation.navigate('MyConsults')}
    />
  );
}
