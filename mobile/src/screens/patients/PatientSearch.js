import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoMatchesState, PatientResults, Screen, SearchField, Text, TitleHeader } from '../../components';
import { usePatientSearch } from '../../hooks/queries/usePatients';
import { NoPatientsState } from './NoPatientsState';

const MAX_MATCH_COUNT = 20;

/** Searches every patient of the facility. `noMatchesAction` and `children` let the registration desk add its actions. */
export function PatientSearch({ title, onSelect, noMatchesAction, children }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePatientSearch(searchText);
  const matchesLabel = t(query.data?.items.length >= MAX_MATCH_COUNT ? 'patients.manyMatches' : 'patients.matches');
  return (
    <Screen>
      <TitleHeader title={title}>
        <SearchField placeholder={t('patients.searchPlaceholder')} onSearch={setSearchText} />
      </TitleHeader>
      <PatientResults
        query={query}
        showsRecordDetails
        header={
          <Text variant="label" marginTop={14}>
            {searchText ? matchesLabel : t('patients.newestRecords')}
          </Text>
        }
        empty={query.data?.facilityHasPatients ? <NoMatchesState action={noMatchesAction} /> : <NoPatientsState />}
        onSelect={onSelect}
      />
      {children}
    </Screen>
  );
}
