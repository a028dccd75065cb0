import { useTranslation } from 'react-i18next';

import { Card, RemoveAllergyButton, Row, Text, View } from '../../components';
import { formatDate, joinDetails } from '../../utils/format';

/** The allergies that a pharmacist may remove. It draws nothing if there are none. */
export function ReportedAllergiesCard({ allergies }) {
  const { t } = useTranslation();
  const reportedAllergies = allergies.items.filter(({ recordedByClinician }) => !recordedByClinician);
  if (reportedAllergies.length === 0) return null;
  return (
    <Card>
      <Text variant="secondaryStrong">{t('pharmacy.reportedAllergies')}</Text>
      {reportedAllergies.map((allergy) => (
        <Row key={allergy.id}>
          <View flex={1}>
            <Text variant="rowTitle">{allergy.substance}</Text>
            <Text variant="secondary">{joinDetails(allergy.recordedByName, formatDate(allergy.recordedAt))}</Text>
          </View>
          <RemoveAllergyButton allergy={allergy} />
        </Row>
      ))}
    </Card>
  );
}
