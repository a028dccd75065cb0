import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useAccess } from '../../hooks/useAccess';

/** The empty state of a facility that has no patients at all. Only a clerk can fill it. */
export function NoPatientsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClerk = useAccess().hasRole('clerk');
  const action = {
    label: t('patients.registerFirst'),
    icon: PlusIcon,
    onPress: () => navigation.navigate('PatientForm'),
  };
  return (
    <EmptyState
      icon={UsersIcon}
      title={t(isClerk ? 'patients.noneYet' : 'patients.registerFirst')}
      message={t(isClerk ? 'patients.noneYetForClerk' : 'patients.noneYetForClinician')}
      action={isClerk ? action : undefined}
    />
  );
}
