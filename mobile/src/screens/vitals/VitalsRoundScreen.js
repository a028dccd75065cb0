import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Footer,
  Header,
  List,
  PatientRow,
  QueryView,
  Screen,
  Text,
  useItemsWithQueuedReadings,
} from '../../components';
import { MONITORED_UNIT_KINDS } from '../../constants/roles';
import { useCareUnits } from '../../hooks/queries/useHome';
import { usePatientList } from '../../hooks/queries/usePatients';
import { useNow } from '../../hooks/useNow';
import { getDueTime } from '../../utils/chart';
import { HOUR_MS } from '../../utils/time';

const BAND_RANKS = { high: 0, medium: 1 };

function getGroup(dueTime, now) {
  if (dueTime <= now) return 'overdue';
  return dueTime <= now + HOUR_MS ? 'withinHour' : 'later';
}

/** Returns the items in round order: the overdue, sickest first, and then the rest by due time. */
function sortRound(items, now) {
  const getRank = ({ clinical, group }) =>
    group === 'overdue' ? (BAND_RANKS[clinical.latestVitals?.ewsBand] ?? 2) : 3;
  return items
    .map((item) => ({ ...item, dueTime: getDueTime(item.visit, item.clinical.latestVitals) }))
    .filter(({ dueTime }) => dueTime !== null)
    .map((item) => ({ ...item, group: getGroup(item.dueTime, now) }))
    .sort((a, b) => getRank(a) - getRank(b) || a.dueTime - b.dueTime);
}

export function VitalsRoundScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const units = useCareUnits().ownUnits.filter(({ kind }) => MONITORED_UNIT_KINDS.includes(kind));
  const query = usePatientList({ unitIds: units.map(({ id }) => id) });
  const items = sortRound(useItemsWithQueuedReadings(query.data?.items), now);
  const dueItems = items.filter(({ group }) => group !== 'later');

  // The order depends on every patient, so the round loads all pages.
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  function startRound(roundItems) {
    const [firstStop, ...roundStops] = roundItems.map(({ patient, visit }) => ({
      patientId: patient.id,
      visitId: visit.id,
    }));
    navigation.navigate('RecordVitals', { ...firstStop, roundStops });
  }

  return (
    <Screen>
      <Header title={t('round.title')} subtitle={units.map(({ name }) => name).join(', ')} />
      <QueryView query={query}>
        {() => (
          <List
            query={query}
            items={items}
            keyExtractor={({ visit }) => visit.id}
            renderItem={(item, index) => (
              <>
                {item.group !== items[index - 1]?.group && (
                  <Text
                    variant="label"
                    role="heading"
                    marginTop={18}
                    color={item.group === 'overdue' ? '$danger' : '$textMuted'}
                  >
                    {t(`round.groups.${item.group}`, {
                      count: items.filter(({ group }) => group === item.group).length,
                    })}
                  </Text>
                )}
                <PatientRow item={item} now={now} onPress={() => startRound([item])} />
              </>
            )}
            empty={
              <EmptyState icon={CircleCheckIcon} title={t('round.emptyTitle')} message={t('round.emptyMessage')} />
            }
          />
        )}
      </QueryView>
      {dueItems.length > 0 && (
        <Footer>
          <Button label={t('round.start', { count: dueItems.length })} onPress={() => startRound(dueItems)} />
        </Footer>
      )}
    </Screen>
  );
}
