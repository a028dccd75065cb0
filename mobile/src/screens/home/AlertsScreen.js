import BellOffIcon from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, QueryView, Screen, ScrollContent } from '../../components';
import { useHome } from '../../hooks/queries/useHome';
import { OpenAlerts } from './OpenAlerts';

export function AlertsScreen() {
  const { t } = useTranslation();
  const query = useHome();
  return (
    <Screen>
      <Header title={t('alerts.title')} />
      <QueryView query={query}>
        {({ alerts }) => (
          <ScrollContent gap={12} onRefresh={query.refetch}>
            <OpenAlerts alerts={alerts} />
            {alerts.length === 0 && (
              <EmptyState icon={BellOffIcon} title={t('alerts.emptyTitle')} message={t('alerts.emptyMessage')} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
