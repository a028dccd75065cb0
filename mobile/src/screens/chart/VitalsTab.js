import ActivityIcon from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';

import { ChartHeader, EmptyState, QueryScreen, Screen, StaleDataNotice } from '../../components';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { VisitVitals } from '../vitals/VisitVitals';
import { useChartContext } from './ChartContext';

export function VitalsTab() {
  const { t } = useTranslation();
  const { chart, activeRecord, query } = useChartContext();
  const record = activeRecord ?? chart.items.find(({ vitals }) => vitals.length > 0);
  if (!record) return <EmptyState icon={ActivityIcon} title={t('vitals.none')} message={t('vitals.needsVisit')} />;
  return <VisitVitals key={record.visit.id} patient={chart.patient} record={record} onRefresh={query.refetch} />;
}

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
