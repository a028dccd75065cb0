import { useNavigation } from '@react-navigation/native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import HistoryIcon from 'lucide-react-native/icons/history';
import SearchIcon from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChoicePills,
  DateColumn,
  EmptyState,
  Icon,
  List,
  Pill,
  PillRow,
  Row,
  SkeletonRows,
  Text,
  TextButton,
  Touchable,
  View,
  VisitStatusChip,
} from '../../components';
import { CARE_UNIT_KINDS } from '../../constants/roles';
import { listDiagnoses, listProcedures } from '../../utils/chart';
import { formatDate, joinDetails } from '../../utils/format';
import { useChartContext } from './ChartContext';
import { VisitEntries } from './VisitEntries';

const MAX_NOTE_COUNT = 3;
/** A filter loads further pages until this many visits match, because a short list never reaches its end. */
const MIN_FILTERED_COUNT = 8;

export function HistoryTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chart, query } = useChartContext();
  const [unitKind, setUnitKind] = useState('all');
  const [expandedIds, setExpandedIds] = useState(() => chart.items.slice(0, 1).map(({ visit }) => visit.id));
  const records = chart.items.filter(({ visit }) => unitKind === 'all' || visit.unitKind === unitKind);

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsNextPage = records.length < MIN_FILTERED_COUNT && hasNextPage && !isError;
  useEffect(() => {
    if (needsNextPage && !isFetching) fetchNextPage();
  }, [needsNextPage, isFetching, fetchNextPage]);

  function toggleVisit(visitId) {
    setExpandedIds(
      expandedIds.includes(visitId) ? expandedIds.filter((id) => id !== visitId) : [...expandedIds, visitId],
    );
  }

  const filterOptions = [
    { value: 'all', label: t('chart.allVisits', { count: chart.visitCount }) },
    ...CARE_UNIT_KINDS.map((value) => ({ value, label: t(`unitKind.${value}`) })),
  ];
  return (
    <View flex={1}>
      <View paddingHorizontal="$screen" paddingTop={8} paddingBottom={4}>
        <PillRow>
          <Pill
            icon={SearchIcon}
            accessibilityLabel={t('chart.searchRecord')}
            onPress={() => navigation.navigate('RecordSearch', { patientId: chart.patient.id })}
          />
          <ChoicePills options={filterOptions} value={unitKind} onChange={setUnitKind} />
        </PillRow>
      </View>
      <List
        query={query}
        items={records}
        extraData={expandedIds}
        keyExtractor={({ visit }) => visit.id}
        renderItem={(record) => (
          <VisitItem
            record={record}
            isExpanded={expandedIds.includes(record.visit.id)}
            onToggle={() => toggleVisit(record.visit.id)}
          />
        )}
        empty={
          needsNextPage ? (
            <SkeletonRows />
          ) : (
            <EmptyState
              icon={HistoryIcon}
              title={t('chart.noVisitsTitle')}
              message={t(hasNextPage ? 'chart.noLoadedVisits' : 'chart.noVisitsMessage')}
            />
          )
        }
      />
    </View>
  );
}

function useEntryCounts(record) {
  const { t } = useTranslation();
  const counts = {
    noteCount: record.encounters.filter((note) => note.status === 'signed').length,
    procedureCount: listProcedures(record).length,
    testCount: record.orders?.length,
    medicineCount: record.prescriptions
      .filter(({ status }) => status === 'submitted' || status === 'dispensed')
      .flatMap(({ items }) => items).length,
  };
  return Object.entries(counts).map(([key, count]) => count > 0 && t(`chart.${key}`, { count }));
}

function VisitItem({ record, isExpanded, onToggle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visit } = record;
  const entryCounts = useEntryCounts(record);
  const kindLabel = visit.channel === 'inPerson' ? t(`unitKind.${visit.unitKind}`) : t(`visitChannel.${visit.channel}`);
  const hasStatusChip = visit.status !== 'closed';

  return (
    <Row gap={0} alignItems="stretch">
      <DateColumn
        label={formatDate(visit.openedAt, 'd MMM')}
        caption={formatDate(visit.openedAt, 'yyyy')}
        alignItems="flex-end"
        marginTop={10}
        marginRight={10}
      />
      <View flex={1} paddingLeft={14} paddingBottom={isExpanded ? 14 : 2} borderLeftWidth={1} borderColor="$border">
        <Touchable
          isExpanded={isExpanded}
          onPress={onToggle}
          paddingTop={10}
          paddingBottom={isExpanded ? 2 : 10}
          gap={1}
        >
          <Row alignItems="flex-start">
            <Text variant="rowTitle" flex={1}>
              {listDiagnoses(record)[0]?.text ?? visit.unitName}
            </Text>
            {hasStatusChip ? (
              <VisitStatusChip status={visit.status} />
            ) : (
              <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} size={18} />
            )}
          </Row>
          <Text variant="secondary">
            {isExpanded
              ? joinDetails(kindLabel, visit.unitName, visit.doctorName)
              : joinDetails(kindLabel, ...entryCounts)}
          </Text>
        </Touchable>
        {isExpanded && (
          <>
            <VisitEntries record={record} maxNoteCount={MAX_NOTE_COUNT} />
            <TextButton
              label={t('chart.openVisit')}
              color="$accent"
              alignSelf="flex-start"
              marginTop={10}
              onPress={() => navigation.navigate('VisitRecord', { patientId: visit.patientId, visitId: visit.id })}
            />
          </>
        )}
      </View>
    </Row>
  );
}
