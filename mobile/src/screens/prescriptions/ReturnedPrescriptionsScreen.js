import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, QueryList, Screen, Text, TitleHeader, View } from '../../components';
import { useReturnedPrescriptions } from '../../hooks/queries/usePrescriptions';
import { formatIdentity, formatRecentTime, joinDetails } from '../../utils/format';
import { joinMedicineNames } from '../../utils/prescription';
import { useOpenPrescription } from './useOpenPrescription';

export function ReturnedPrescriptionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleHeader title={t('tiles.returnedPrescriptions.title')} />
      <QueryList
        query={useReturnedPrescriptions()}
        keyExtractor={({ prescription }) => prescription.id}
        renderItem={(item) => <ReturnedRow {...item} />}
        empty={
          <EmptyState
            icon={Undo2Icon}
            title={t('prescription.noneReturned')}
            message={t('prescription.noneReturnedHint')}
          />
        }
      />
    </Screen>
  );
}

function ReturnedRow({ prescription, patient, unitName }) {
  const openPrescription = useOpenPrescription(patient.id);
  return (
    <ListRow
      title={patient.name}
      subtitle={joinDetails(formatIdentity(patient), unitName)}
      onPress={() => openPrescription(prescription)}
    >
      <Text variant="secondary" color="$text">
        {joinMedicineNames(prescription)}
      </Text>
      <View gap={6} marginTop={6}>
        <View paddingHorizontal={12} paddingVertical={9} borderRadius="$control" backgroundColor="$dangerBackground">
          <Text variant="secondary" fontFamily="$medium" color="$danger">
            {prescription.reason}
          </Text>
        </View>
        <Text variant="caption">
          {joinDetails(prescription.resolvedByName, formatRecentTime(prescription.resolvedAt))}
        </Text>
      </View>
    </ListRow>
  );
}
