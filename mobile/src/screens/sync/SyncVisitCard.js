import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Notice, Row, Text, Touchable, View } from '../../components';
import { useAccess } from '../../hooks/useAccess';
import { formatDate, formatIdentity, joinDetails } from '../../utils/format';
import { describeFailure, describeProgress, getFix } from './failures';
import { RetryButton } from './RetryButton';
import { SyncStatusChip } from './SyncStatusChip';

function getVisitStatus({ failedCount, queuedCount }) {
  if (failedCount > 0) return 'failed';
  return queuedCount > 0 ? 'queued' : 'sent';
}

/** `target` is the list's filter, which also limits what Retry sends. */
export function SyncVisitCard({ visit, target, onOpen }) {
  const { t } = useTranslation();
  const { patient, problems, sentCount } = visit;
  const totalCount = visit.failedCount + visit.queuedCount + sentCount;
  const systems = visit.targets.map((name) => t(`sync.targets.${name}`)).join(', ');
  return (
    <Card marginBottom={10} gap={12}>
      <Touchable onPress={onOpen} gap={2}>
        <Row alignItems="flex-start">
          <Text variant="rowTitle" flex={1}>
            {patient.name}
          </Text>
          <SyncStatusChip status={getVisitStatus(visit)} />
        </Row>
        <Text variant="secondary">{formatIdentity(patient)}</Text>
        <Text variant="secondary">{joinDetails(visit.unitName, formatDate(visit.openedAt))}</Text>
        <Row marginTop={8} gap={10}>
          <ProgressTrack visit={visit} />
          <Text variant="secondary" flexShrink={1}>
            {joinDetails(systems, t('sync.sentOfTotal', { sentCount, totalCount }))}
          </Text>
          <Icon icon={ChevronRightIcon} size={16} color="$textSecondary" />
        </Row>
      </Touchable>
      {problems.map((job, index) => (
        <Problem key={job.id} job={job} patientId={patient.id}>
          {index === problems.length - 1 && (
            <RetryButton
              variant="outline"
              minHeight="$target"
              label={t('common.retry')}
              filter={{ visitId: visit.visitId, target }}
            />
          )}
        </Problem>
      ))}
    </Card>
  );
}

function ProgressTrack({ visit }) {
  const segments = { $success: visit.sentCount, $danger: visit.failedCount, $border: visit.queuedCount };
  return (
    <Row flex={1} minWidth={40} gap={2} aria-hidden>
      {Object.entries(segments)
        .filter(([, count]) => count > 0)
        .map(([color, count]) => (
          <View key={color} flexGrow={count} minWidth={6} height={5} borderRadius={3} backgroundColor={color} />
        ))}
    </Row>
  );
}

/** `children` stand beside the attempts. */
function Problem({ job, patientId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasRole } = useAccess();
  const fix = getFix(job, patientId);
  const canFix = Boolean(fix) && hasRole(fix.role);
  return (
    <View gap={6}>
      <Notice
        tone={job.status === 'failed' ? 'danger' : 'caution'}
        message={describeFailure('reasons', job)}
        {...(canFix && { actionLabel: t('sync.fix'), onPress: () => navigation.navigate(fix.route, fix.params) })}
      />
      <Text variant="secondary" color="$text">
        {fix ? t(canFix ? 'sync.retryAfterFix' : `sync.delegate.${fix.kind}`) : describeFailure('advice', job)}
      </Text>
      <Row marginTop={2}>
        <Text variant="secondary" flex={1}>
          {describeProgress(job)}
        </Text>
        {children}
      </Row>
    </View>
  );
}
