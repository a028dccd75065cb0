import FileCheckIcon from 'lucide-react-native/icons/file-check';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, ListRow, QueryList, Screen, Text } from '../../components';
import { useEncounterDrafts } from '../../hooks/queries/useEncounters';
import { formatIdentity, formatRecentTime, joinDetails } from '../../utils/format';

export function DraftsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('tiles.drafts.title')} subtitle={t('encounter.draftsHint')} />
      <QueryList
        query={useEncounterDrafts()}
        renderItem={({ id, visitId, patient, isAddendum, updatedAt }) => (
          <ListRow
            icon={PencilLineIcon}
            title={patient.name}
            subtitle={formatIdentity(patient)}
            onPress={() => navigation.navigate('EncounterEditor', { patientId: patient.id, visitId, encounterId: id })}
          >
            <Text variant="secondary">
              {joinDetails(
                isAddendum && t('encounter.addendum'),
                t('encounter.savedAt', { time: formatRecentTime(updatedAt) }),
              )}
            </Text>
          </ListRow>
        )}
        empty={
          <EmptyState
            icon={FileCheckIcon}
            title={t('encounter.noDraftsTitle')}
            message={t('encounter.noDraftsMessage')}
          />
        }
      />
    </Screen>
  );
}
