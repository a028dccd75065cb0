import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import SendIcon from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChoicePills,
  EmptyState,
  FigureRow,
  Footer,
  List,
  Notice,
  PillRow,
  QueryView,
  Screen,
  SelectPill,
  TitleHeader,
  View,
} from '../../components';
import { useSyncVisits } from '../../hooks/queries/useSync';
import { useAccess } from '../../hooks/useAccess';
import { formatInteger } from '../../utils/format';
import { RetryButton } from './RetryButton';
import { SyncJobsModal } from './SyncJobsModal';
import { SyncVisitCard } from './SyncVisitCard';

const EMPTY_ICONS = { failed: CircleCheckIcon, queued: ClockIcon, sent: SendIcon };
const COUNT_KEYS = ['failed', 'queued', 'sentToday'];

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const { hasModule } = useAccess();
  const [status, setStatus] = useState('failed');
  const [targetChoice, setTargetChoice] = useState('all');
  const [openVisit, setOpenVisit] = useState(null);
  const target = targetChoice === 'all' ? undefined : targetChoice;
  const query = useSyncVisits({ status, target });
  const hasProblems = query.data?.items.some((visit) => visit.problems.length > 0);

  return (
    <Screen>
      <TitleHeader title={t('sync.title')}>
        <PillRow>
          <ChoicePills
            options={Object.keys(EMPTY_ICONS).map((value) => ({ value, label: t(`sync.statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
          {hasModule('nationalSync') && hasModule('insurance') && (
            <SelectPill
              title={t('sync.destination')}
              options={['all', 'national', 'insurance'].map((value) => ({ value, label: t(`sync.targets.${value}`) }))}
              value={targetChoice}
              isSelected={Boolean(target)}
              onChange={setTargetChoice}
            />
          )}
        </PillRow>
      </TitleHeader>
      <QueryView query={query}>
        {({ items, counts }) => (
          <List
            key={`${status}-${targetChoice}`}
            query={query}
            items={items}
            keyExtractor={(visit) => visit.visitId}
            header={
              <View gap={12} paddingTop={8} paddingBottom={16}>
                <FigureRow
                  figures={COUNT_KEYS.map((key) => ({
                    value: formatInteger(counts[key]),
                    label: t(`sync.counts.${key}`),
                  }))}
                />
                {status === 'failed' && counts.failed === 0 && counts.queued > 0 && (
                  <Notice
                    tone="caution"
                    icon={ClockIcon}
                    message={t('sync.notSentYet')}
                    actionLabel={t('common.view')}
                    onPress={() => setStatus('queued')}
                  />
                )}
              </View>
            }
            renderItem={(visit) => <SyncVisitCard visit={visit} target={target} onOpen={() => setOpenVisit(visit)} />}
            empty={
              <EmptyState
                icon={EMPTY_ICONS[status]}
                title={t(`sync.empty.${status}.title`)}
                message={t(`sync.empty.${status}.message`)}
              />
            }
          />
        )}
      </QueryView>
      {hasProblems && (
        <Footer>
          <RetryButton label={t('sync.retryAll')} filter={{ target }} />
        </Footer>
      )}
      {openVisit && <SyncJobsModal visit={openVisit} onClose={() => setOpenVisit(null)} />}
    </Screen>
  );
}
