import { useTranslation } from 'react-i18next';

import { ChartHeader, QueryScreen, Screen, StaleDataNotice } from '../../components';
import { PrescriptionPanel } from '../../components/prescriptions';
import { useVisitRecord } from '../../hooks/queries/useChart';

export function PrescribeScreen({ route }) {
  const { t } = useTranslation();
  const query = useVisitRecord(route.params.patientId, route.params.visitId);
  return (
    <QueryScreen query={query} title={t('prescription.title')}>
      {({ chart, record }) => (
        <Screen>
          <ChartHeader chart={chart} record={record} />
          <StaleDataNotice query={query} />
          <PrescriptionPanel chart={chart} record={record} />
        </Screen>
      )}
    </QueryScreen>
  );
}
