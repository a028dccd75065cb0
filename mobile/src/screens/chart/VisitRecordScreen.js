import PrinterIcon from 'lucide-react-native/icons/printer';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChartHeader,
  DetailRow,
  ErrorNotice,
  Footer,
  IconButton,
  QueryScreen,
  Row,
  Screen,
  ScrollContent,
  Section,
  StaleDataNotice,
  Text,
  View,
  VisitStatusChip,
} from '../../components';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { listDiagnoses } from '../../utils/chart';
import { formatDate, formatDateTime, formatLocation } from '../../utils/format';
import { useVisitSummaryExport } from './visitSummary';
import { VisitEntries } from './VisitEntries';

export function VisitRecordScreen({ route }) {
  const { t } = useTranslation();
  const { patientId, visitId } = route.params;
  const query = useVisitRecord(patientId, visitId);
  const exportSummary = useVisitSummaryExport(visitId);

  return (
    <QueryScreen query={query} title={t('chart.visitRecord')}>
      {({ chart, record }) => (
        <Screen>
          <ChartHeader chart={chart} record={record} />
          <StaleDataNotice query={query} />
          <ScrollContent gap={16} onRefresh={query.refetch}>
            <View gap={2}>
              <Row justifyContent="space-between">
                <Text variant="label">{formatDate(record.visit.openedAt)}</Text>
                <VisitStatusChip status={record.visit.status} />
              </Row>
              <Text variant="title">{listDiagnoses(record)[0]?.text ?? record.visit.unitName}</Text>
            </View>
            <VisitEntries record={record} />
            <VisitDetails record={record} />
          </ScrollContent>
          <Footer>
            <ErrorNotice error={exportSummary.error} />
            <Row>
              <Button
                flex={1}
                icon={ShareIcon}
                label={t('chart.shareSummary')}
                isLoading={exportSummary.isPending}
                onPress={() => exportSummary.mutate('sharePdf')}
              />
              <IconButton
                isOutlined
                icon={PrinterIcon}
                label={t('common.print')}
                disabled={exportSummary.isPending}
                onPress={() => exportSummary.mutate('printPdf')}
              />
            </Row>
          </Footer>
        </Screen>
      )}
    </QueryScreen>
  );
}

function VisitDetails({ record: { visit, outcome } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('chart.visit')} gap={0}>
      <DetailRow label={t('patients.unit')} value={formatLocation(visit)} />
      <DetailRow label={t('roles.doctor')} value={visit.doctorName} />
      <DetailRow label={t('chart.payer')} value={t(`payer.${visit.payer}`)} />
      <DetailRow label={t('chart.opened')} value={formatDateTime(visit.openedAt)} />
      {visit.finishedAt && <DetailRow label={t('chart.finished')} value={formatDateTime(visit.finishedAt)} />}
      {outcome && <DetailRow label={t('finishVisit.outcome')} value={t(`outcome.${outcome}`)} />}
    </Section>
  );
}
