import ActivityIcon from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { VisitVitals } from '../vitals/VisitVitals';
import { useChartContext } from './ChartContext';

export function VitalsTab() {
  const { t } = useTranslation();
  const { chart, activeRecord, query } = useChartContext();
  const record = activeRecord ?? chart.items.find(({ vitals }) => vitals.length > 0);
  if (!record) return <EmptyState icon={ActivityIcon} title={t('vitals.none')} message={t('vitals.needsVisit')} />;
  return <VisitVitals key={record.visit.id} patient={chart.patient} record={record} onRefresh={query.refetch} />;
}
