import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailRow,
  Footer,
  PatientHeader,
  QueryScreen,
  Screen,
  ScrollContent,
  Section,
  StaleDataNotice,
} from '../../components';
import { usePatient } from '../../hooks/queries/usePatients';
import { useAccess } from '../../hooks/useAccess';
import { formatDate } from '../../utils/format';

/** A patient's demographics. For a clerk, this is the whole chart. */
export function PatientDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePatient(route.params.patientId);
  const isClerk = useAccess().hasRole('clerk');
  return (
    <QueryScreen query={query} title={t('patient.details')}>
      {(patient) => (
        <Screen>
          <PatientHeader patient={patient} />
          <StaleDataNotice query={query} />
          <ScrollContent onRefresh={query.refetch}>
            <Section title={t('patient.details')} gap={0}>
              <DetailRow label={t('patient.birthDate')} value={formatDate(patient.birthDate)} />
              <DetailRow label={t('patient.sex')} value={t(`sex.${patient.sex}`)} />
              {['nationalId', 'insuranceNo', 'phone', 'address'].map((field) => (
                <DetailRow key={field} label={t(`patient.${field}`)} value={patient[field]} />
              ))}
            </Section>
          </ScrollContent>
          {isClerk && (
            <Footer>
              <Button
                icon={PlusIcon}
                label={t('registration.newVisit')}
                onPress={() => navigation.navigate('VisitCreate', { patientId: patient.id })}
              />
            </Footer>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
