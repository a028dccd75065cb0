import { useNavigation } from '@react-navigation/native';
import HospitalIcon from 'lucide-react-native/icons/hospital';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useSessionRefresh } from '../../hooks/queries/useSessionActions';
import { useSession } from '../../store/session';
import { isPatientOnly } from '../../utils/consult';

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
