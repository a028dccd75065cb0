import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  DetailRow,
  ErrorNotice,
  Footer,
  PatientHeader,
  QueryScreen,
  requestConfirmation,
  Row,
  Screen,
  ScrollContent,
  showToast,
  StaleDataNotice,
  Text,
  View,
} from '../../components';
import { usePatientAccount, useRemoveAccountLink } from '../../hooks/queries/useConsults';
import { useAccess } from '../../hooks/useAccess';
import { LANGUAGE_OPTIONS } from '../../locales';
import { formatDateTime } from '../../utils/format';
import { AccountLinkForm } from './AccountLinkForm';

export function ConsultAccountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const query = usePatientAccount(patientId);
  const removeLink = useRemoveAccountLink(patientId);
  const isDoctor = useAccess().hasRole('doctor');

  async function requestRemoval(email) {
    const isConfirmed = await requestConfirmation({
      title: t('consults.account.removeTitle'),
      message: t('consults.account.removeMessage', { email }),
      confirmLabel: t('consults.account.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeLink.mutate(undefined, { onSuccess: () => showToast(t('consults.account.removed')) });
  }

  return (
    <QueryScreen query={query} title={t('consults.account.title')}>
      {({ patient, link }) =>
        link ? (
          <Screen>
            <PatientHeader patient={patient} />
            <StaleDataNotice query={query} />
            <ScrollContent gap={12} onRefresh={query.refetch}>
              <Text variant="heading" role="heading">
                {t('consults.account.title')}
              </Text>
              <Card>
                <Row justifyContent="space-between" flexWrap="wrap">
                  <Text variant="rowTitle" maxWidth="100%">
                    {link.email}
                  </Text>
                  <Chip tone="success" label={t('consults.account.linked')} />
                </Row>
                <Text variant="secondary">{t('consults.account.linkedHint')}</Text>
              </Card>
              <View>
                <DetailRow
                  label={t('consults.account.language')}
                  value={LANGUAGE_OPTIONS.find(({ value }) => value === link.language).label}
                />
                <DetailRow label={t('consults.account.linkedBy')} value={link.linkedByName} />
                <DetailRow label={t('consults.account.linkedAt')} value={formatDateTime(link.linkedAt)} />
              </View>
            </ScrollContent>
            <Footer>
              <ErrorNotice error={removeLink.error} />
              <Button
                variant="outline"
                label={t('consults.account.remove')}
                isLoading={removeLink.isPending}
                onPress={() => requestRemoval(link.email)}
              />
              {isDoctor && (
                <Button
                  icon={CalendarPlusIcon}
                  label={t('consults.book.title')}
                  onPress={() => navigation.navigate('BookConsult', { patientId: patient.id })}
                />
              )}
            </Footer>
          </Screen>
        ) : (
          <AccountLinkForm patient={patient} />
        )
      }
    </QueryScreen>
  );
}
