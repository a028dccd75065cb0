import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import PillIcon from 'lucide-react-native/icons/pill';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import SearchIcon from 'lucide-react-native/icons/search';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  DateColumn,
  EmptyState,
  Icon,
  List,
  PatientHeader,
  QueryList,
  QueryScreen,
  Row,
  Screen,
  SearchField,
  Text,
  Touchable,
  View,
} from '../../components';
import { useOpenChart } from '../../hooks/queries/useChart';
import { useRecordSearch } from '../../hooks/queries/useSearch';
import { formatDate, joinDetails } from '../../utils/format';
import { markWords } from '../../utils/highlight';
import { MarkedText } from './MarkedText';

const MIN_SEARCH_LENGTH = 2;

const KIND_ICONS = {
  note: FileTextIcon,
  diagnosis: StethoscopeIcon,
  procedure: ScissorsIcon,
  order: ClipboardListIcon,
  result: FlaskConicalIcon,
  prescription: PillIcon,
};

export function RecordSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const chartQuery = useOpenChart(patientId);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.length >= MIN_SEARCH_LENGTH;
  const query = useRecordSearch(patientId, searchText, { enabled: isSearching });

  return (
    <QueryScreen query={chartQuery} title={t('recordSearch.title')}>
      {(chart) => (
        <Screen>
          <PatientHeader patient={chart.patient} allergies={chart.allergies} />
          <View paddingHorizontal="$screen" paddingTop={12} paddingBottom={4}>
            <SearchField autoFocus placeholder={t('recordSearch.placeholder')} onSearch={setSearchText} />
          </View>
          {isSearching ? (
            <QueryList
              query={query}
              key={searchText}
              renderItem={(match) => (
                <MatchRow
                  match={match}
                  searchText={searchText}
                  onPress={() => navigation.navigate('VisitRecord', { visitId: match.visitId, patientId })}
                />
              )}
              empty={
                <EmptyState
                  icon={SearchIcon}
                  title={t('recordSearch.noMatches')}
                  message={t('recordSearch.noMatchesHint')}
                />
              }
            />
          ) : (
            <List
              items={[]}
              empty={<EmptyState icon={SearchIcon} title={t('recordSearch.title')} message={t('recordSearch.hint')} />}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

function MatchRow({ match, searchText, onPress }) {
  const { t } = useTranslation();
  const { kind, status, code, title, excerpt, at, unitName } = match;
  return (
    <Touchable
      onPress={onPress}
      flexDirection="row"
      gap={14}
      paddingVertical={12}
      borderBottomWidth={1}
      borderColor="$border"
    >
      <DateColumn label={formatDate(at, 'd MMM')} caption={formatDate(at, 'yyyy')} alignItems="flex-end" />
      <View flex={1} gap={2}>
        <Row gap={6} minHeight={22}>
          <Icon icon={KIND_ICONS[kind]} size={15} color="$textSecondary" />
          <Text variant="secondary" flex={1}>
            {joinDetails(t(`recordSearch.kinds.${kind}`), unitName)}
          </Text>
          {status && (
            <Chip tone={status === 'draft' ? 'caution' : 'neutral'} label={t(`recordSearch.statuses.${status}`)} />
          )}
        </Row>
        {title && <MarkedText fontFamily="$medium" parts={markWords(joinDetails(title, code), searchText)} />}
        {excerpt.map((line, index) => (
          <MarkedText key={index} variant={title ? 'secondary' : undefined} parts={markWords(line, searchText)} />
        ))}
      </View>
    </Touchable>
  );
}
