import { useTranslation } from 'react-i18next';

import { ChartHeader, QueryScreen, Screen, StaleDataNotice } from '../../components';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { VisitVitals } from './VisitVitals';

export function VisitVitalsScreen({ route }) {
  const { t } = useTranslation();
  const query = useVisitRecord(route.params.patientId, route.params.visitId);
  return (
    <QueryScreen query={query} title={t('chart.tabs.vitals')}>
      {({ chart, record }) => (
        <Screen>
          <ChartHeader chart={chart} record={record} />
          <StaleDataNotice query={query} />
          <VisitVitals patient={chart.patient} record={record} onRefresh={query.refetch} />
        </Screen>
      )}
    </QueryScreen>
  );
}
