import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import SirenIcon from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { useUnseenAlerts } from '../hooks/useUnseenAlerts';
import { View } from './layout';
import { Notice } from './Notice';

const ALERT_LIST_ROUTES = ['Home', 'Alerts'];

/** Announces unseen alerts on every screen. It names no patient, because it may stand above another's chart. */
export function NewAlertBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const alertCount = useUnseenAlerts().length;
  if (alertCount === 0 || !isFocused || ALERT_LIST_ROUTES.includes(route.name)) return null;
  return (
    <View paddingHorizontal={12} paddingTop={6}>
      <Notice
        tone="critical"
        icon={SirenIcon}
        message={t('alerts.newAlerts', { count: alertCount })}
        actionLabel={t('common.view')}
        onPress={() => navigation.navigate('Alerts')}
      />
    </View>
  );
}
