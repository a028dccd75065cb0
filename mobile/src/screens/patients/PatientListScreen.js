import UsersIcon from 'lucide-react-native/icons/users';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  ModuleDisabledState,
  NoMatchesState,
  PatientResults,
  Pill,
  PillRow,
  Screen,
  SearchField,
  SelectPill,
  TitleHeader,
} from '../../components';
import { CLINICIANS, MONITORED_UNIT_KINDS } from '../../constants/roles';
import { useCareUnits, useHome } from '../../hooks/queries/useHome';
import { usePatientList, usePatientSearch } from '../../hooks/queries/usePatients';
import { useAccess } from '../../hooks/useAccess';
import { useIsOffline } from '../../store/connection';
import { joinDetails } from '../../utils/format';
import { NoPatientsState } from './NoPatientsState';

const STATUS_FILTERS = ['open', 'registered', 'inCare', 'awaitingPayment', 'closed'];

export function PatientListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { hasModule } = useAccess();
  const unitKind = route.params?.unitKind;
  if (unitKind && !hasModule(unitKind)) {
    return (
      <Screen>
        <Header title={t('patients.title')} />
        <ModuleDisabledState />
      </Screen>
    );
  }
  return <PatientList navigation={navigation} unitKind={unitKind} />;
}

/** Returns the choices of the unit filter, each with its `units`. The first is the default. */
function useUnitOptions(unitKind) {
  const { t } = useTranslation();
  const { careUnits, ownUnits } = useCareUnits();
  const ownUnitsOfKind = ownUnits.filter(({ kind }) => !unitKind || kind === unitKind);
  const hasOwnOption = ownUnitsOfKind.length > 0 && (unitKind || ownUnits.length < careUnits.length);
  const ownLabel =
    ownUnitsOfKind.length === 1 ? ownUnitsOfKind[0].name : t(unitKind ? `unitKind.${unitKind}` : 'patients.myUnits');
  const isOwnOption = (unit) => hasOwnOption && ownUnitsOfKind.length === 1 && ownUnitsOfKind[0] === unit;
  return [
    ...(hasOwnOption ? [{ value: 'own', label: ownLabel, units: ownUnitsOfKind }] : []),
    { value: 'all', label: t('patients.allUnits'), units: careUnits },
    ...careUnits
      .filter((unit) => !isOwnOption(unit))
      .map((unit) => ({ value: unit.id, label: unit.name, description: t(`unitKind.${unit.kind}`), units: [unit] })),
  ];
}

/** Returns `query` with the items whose name, record number and bed contain every word of `searchText`. */
function filterPatientList(query, searchText) {
  if (!query.data || !searchText) return query;
  const words = searchText.toLowerCase().split(/\s+/);
  const items = query.data.items.filter(({ patient, visit }) => {
    const text = joinDetails(patient.name, patient.mrn, visit?.bed).toLowerCase();
    return words.every((word) => text.includes(word));
  });
  return { ...query, data: { ...query.data, items } };
}

function PatientList({ navigation, unitKind }) {
  const { t } = useTranslation();
  const isClinician = useAccess().hasRole(...CLINICIANS);
  const areUnitsPending = useHome().isPending;
  const unitOptions = useUnitOptions(unitKind);
  const [unitValue, setUnitValue] = useState(null);
  const [status, setStatus] = useState('open');
  const [isMine, setIsMine] = useState(false);
  const [searchText, setSearchText] = useState('');
  const isOffline = useIsOffline();
  // Offline, the text filters the stored list instead.
  const isServerSearch = Boolean(searchText) && !isOffline;

  const unitOption = unitOptions.find(({ value }) => value === unitValue) ?? unitOptions[0];
  const listQuery = usePatientList(
    { unitIds: unitOption.units.map(({ id }) => id), status, isMine },
    { enabled: !searchText && !areUnitsPending },
  );
  const searchQuery = usePatientSearch(searchText, { enabled: isServerSearch });

  const isSickestFirst = isClinician && unitOption.units.some(({ kind }) => MONITORED_UNIT_KINDS.includes(kind));
  const sortOrder = status === 'closed' ? 'newestFirst' : isSickestFirst ? 'sickestFirst' : 'byArrival';
  const itemCount = listQuery.data?.items.length;
  const listEmptyState = listQuery.data?.facilityHasPatients ? (
    <EmptyState icon={UsersIcon} title={t('patients.noneInFilter')} message={t('patients.noneInFilterHint')} />
  ) : (
    <NoPatientsState />
  );
  const noMatchesState = isServerSearch ? (
    <NoMatchesState />
  ) : (
    <EmptyState icon={WifiOffIcon} title={t('patients.noStoredMatches')} message={t('patients.noStoredMatchesHint')} />
  );

  return (
    <Screen>
      <TitleHeader
        title={t('patients.title')}
        trailing={
          !searchText && itemCount > 0
            ? joinDetails(`${itemCount}${listQuery.hasNextPage ? '+' : ''}`, t(`patients.${sortOrder}`))
            : null
        }
      >
        <SearchField placeholder={t('patients.searchPlaceholder')} onSearch={setSearchText} />
        {!searchText && (
          <PillRow>
            <SelectPill
              title={t('patients.unit')}
              options={unitOptions}
              value={unitOption.value}
              onChange={setUnitValue}
              isSelected
            />
            <SelectPill
              title={t('patients.status')}
              options={STATUS_FILTERS.map((value) => ({ value, label: t(`visitStatus.${value}`) }))}
              value={status}
              onChange={setStatus}
              isSelected={status !== 'open'}
            />
            {isClinician && (
              <Pill role="checkbox" label={t('patients.mine')} isSelected={isMine} onPress={() => setIsMine(!isMine)} />
            )}
          </PillRow>
        )}
      </TitleHeader>
      <PatientResults
        query={isServerSearch ? searchQuery : filterPatientList(listQuery, searchText)}
        showsRecordDetails={Boolean(searchText)}
        empty={searchText ? noMatchesState : listEmptyState}
        onSelect={({ patient, visit }) => navigation.navigate('Chart', { patientId: patient.id, visitId: visit?.id })}
      />
    </Screen>
  );
}
