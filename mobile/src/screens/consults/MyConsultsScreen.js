import CircleUserIcon from 'lucide-react-native/icons/circle-user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer, IconButton, Screen, TitleHeader } from '../../components';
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
