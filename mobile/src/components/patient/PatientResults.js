import SearchIcon from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { getListItemKey } from '../../hooks/queries/usePatients';
import { useNow } from '../../hooks/useNow';
import { List, QueryView } from '../QueryView';
import { EmptyState } from '../states';
import { PatientRow, useItemsWithQueuedReadings } from './PatientRow';

/** The rows and states of a `usePatientList` or `usePatientSearch` query. `onSelect` receives the PatientListItem. */
export function PatientResults({ query, onSelect, showsRecordDetails, empty, header }) {
  const now = useNow();
  const items = useItemsWithQueuedReadings(query.data?.items);
  return (
    <QueryView query={query}>
      {() => (
        <List
          query={query}
          items={items}
          header={items.length > 0 ? header : null}
          empty={empty}
          keyExtractor={getListItemKey}
          renderItem={(item) => (
            <PatientRow item={item} now={now} showsRecordDetails={showsRecordDetails} onPress={() => onSelect(item)} />
          )}
        />
      )}
    </QueryView>
  );
}

export function NoMatchesState({ action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchIcon}
      title={t('patients.noMatches')}
      message={t('patients.noMatchesHint')}
      action={action}
    />
  );
}
