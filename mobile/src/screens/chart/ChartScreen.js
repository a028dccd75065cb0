import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ActivityIcon from 'lucide-react-native/icons/activity';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import HistoryIcon from 'lucide-react-native/icons/history';
import PillIcon from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { ChartHeader, QueryScreen, renderTabBar, Screen, StaleDataNotice } from '../../components';
import { CLINICIANS } from '../../constants/roles';
import { useChart, useChartPolling } from '../../hooks/queries/useChart';
import { useAccess } from '../../hooks/useAccess';
import { useOfflineOpenAudit } from '../../hooks/useOfflineOpenAudit';
import { isVisitActive } from '../../utils/chart';
import { ResultsTab } from '../orders/ResultsTab';
import { MedicinesTab } from '../prescriptions/MedicinesTab';
import { PatientDetailsScreen } from '../registration/PatientDetailsScreen';
import { ChartContext } from './ChartContext';
import { ChartSkeleton } from './ChartSkeleton';
import { HistoryTab } from './HistoryTab';
import { SummaryTab } from './SummaryTab';
import { VitalsTab } from './VitalsTab';

const Tabs = createBottomTabNavigator();

const chartTabs = [
  { name: 'Summary', labelKey: 'chart.tabs.summary', icon: ClipboardListIcon, component: SummaryTab },
  { name: 'History', labelKey: 'chart.tabs.history', icon: HistoryIcon, component: HistoryTab },
  { name: 'Vitals', labelKey: 'chart.tabs.vitals', icon: ActivityIcon, component: VitalsTab },
  { name: 'Results', labelKey: 'results.tab', icon: FlaskConicalIcon, component: ResultsTab },
  { name: 'Medicines', labelKey: 'chart.tabs.medicines', icon: PillIcon, component: MedicinesTab },
];

/** Opens the chart of `route.params.patientId`, on the visit `route.params.visitId` if that one is still active. */
export function ChartScreen(screenProps) {
  const isClinician = useAccess().hasRole(...CLINICIANS);
  return isClinician ? <ClinicalChart {...screenProps.route.params} /> : <PatientDetailsScreen {...screenProps} />;
}

function ClinicalChart({ patientId, visitId }) {
  const { t } = useTranslation();
  const query = useChart(patientId);
  useChartPolling(patientId);
  useOfflineOpenAudit(query, query.data?.patient);

  const activeRecords =
    query.data?.items.filter(({ visit }) => isVisitActive(visit) && visit.channel !== 'outsidePrescription') ?? [];
  const activeRecord = activeRecords.find(({ visit }) => visit.id === visitId) ?? activeRecords[0];
  return (
    <QueryScreen query={query} title={t('chart.title')} skeleton={<ChartSkeleton />}>
      {(chart) => (
        <Screen>
          <ChartHeader chart={chart} record={activeRecord} />
          <StaleDataNotice query={query} />
          <ChartContext value={{ chart, activeRecord, query }}>
            <Tabs.Navigator tabBar={renderTabBar} backBehavior="none" screenOptions={{ headerShown: false }}>
              {chartTabs.map(({ name, labelKey, icon, component }) => (
                <Tabs.Screen key={name} name={name} component={component} options={{ title: t(labelKey), icon }} />
              ))}
            </Tabs.Navigator>
          </ChartContext>
        </Screen>
      )}
    </QueryScreen>
  );
}
