import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { FullScreenModal, ListRow, PatientHeader, Pill, QueryList, Row, showError, Text } from '../../components';
import { useRetrySyncJob, useSyncJobs } from '../../hooks/queries/useSync';
import { formatDate, joinDetails } from '../../utils/format';
import { describeFailure, describeProgress } from './failures';
import { SyncStatusChip } from './SyncStatusChip';

/** Lists every job of one visit from the Sync status list. */
export function SyncJobsModal({ visit, onClose }) {
  const { t } = useTranslation();
  const query = useSyncJobs(visit.visitId);
  return (
    <FullScreenModal onClose={onClose}>
      <PatientHeader patient={visit.patient} isModal onBack={onClose} />
      <QueryList
        query={query}
        header={
          <Text variant="label" role="heading" paddingTop={16} paddingBottom={4}>
            {joinDetails(t('sync.submissions'), visit.unitName, formatDate(visit.openedAt))}
          </Text>
        }
        renderItem={(job) => <SyncJobRow job={job} />}
      />
    </FullScreenModal>
  );
}

function SyncJobRow({ job }) {
  const { t } = useTranslation();
  return (
    <ListRow
      alignItems="flex-start"
      title={t(`sync.resourceTypes.${job.resourceType}`)}
      subtitle={t(`sync.targets.${job.target}`)}
      trailing={<SyncStatusChip status={job.status} />}
    >
      <Text variant="secondary">{describeProgress(job)}</Text>
      {job.lastError && <JobFailure key={job.id} job={job} />}
    </ListRow>
  );
}

function JobFailure({ job }) {
  const { t } = useTranslation();
  const retry = useRetrySyncJob();
  return (
    <>
      <Text variant="secondaryStrong" color={job.status === 'failed' ? '$danger' : '$caution'} marginTop={4}>
        {describeFailure('reasons', job)}
      </Text>
      {job.errorReference && (
        <Text variant="secondary" userSelect="text">
          {t('sync.reference', { reference: job.errorReference })}
        </Text>
      )}
      <Row marginTop={10}>
        <Pill
          icon={RotateCwIcon}
          label={t('common.retry')}
          disabled={retry.isPending}
          onPress={() => retry.mutate(job.id, { onError: showError })}
        />
      </Row>
    </>
  );
}
