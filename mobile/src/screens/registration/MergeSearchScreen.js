import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  NoMatchesState,
  PatientHeader,
  PatientResults,
  QueryScreen,
  Screen,
  SearchField,
  Text,
  View,
} from '../../components';
import { usePatientSearch } from '../../hooks/queries/usePatients';
import { useRegistration } from '../../hooks/queries/useRegistration';

export function MergeSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = usePatientSearch(searchText);
  const excludePatient = ({ id }) =>
    searchQuery.data && { items: searchQuery.data.items.filter(({ patient }) => patient.id !== id) };

  return (
    <QueryScreen query={useRegistration(route.params.patientId)} title={t('merge.start')}>
      {({ patient }) => (
        <Screen>
          <PatientHeader patient={patient} />
          <View paddingHorizontal="$screen" paddingTop={16} paddingBottom={4} gap={10}>
            <Text variant="heading" role="heading">
              {t('merge.findOther')}
            </Text>
            <SearchField placeholder={t('patients.searchPlaceholder')} onSearch={setSearchText} />
          </View>
          <PatientResults
            query={{ ...searchQuery, data: excludePatient(patient) }}
            showsRecordDetails
            empty={<NoMatchesState />}
            onSelect={(other) =>
              navigation.navigate('MergeReview', { patientId: patient.id, otherPatientId: other.patient.id })
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
