import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  Chip,
  ChoiceField,
  DetailRow,
  ErrorNotice,
  Footer,
  FormScreen,
  Notice,
  PatientHeader,
  QueryScreen,
  requestConfirmation,
  Row,
  Screen,
  ScrollContent,
  showToast,
  StaleDataNotice,
  Text,
  TextField,
  View,
} from '../../components';
import { useCreateAccountLink, usePatientAccount, useRemoveAccountLink } from '../../hooks/queries/useConsults';
import { useAccess } from '../../hooks/useAccess';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { LANGUAGE_OPTIONS } from '../../locales';
import { formatDateTime } from '../../utils/format';
import { buildFieldError, emailAddress, requiredChoice } from '../../utils/schemas';

const schema = z
  .object({ email: emailAddress, emailConfirmation: emailAddress, language: requiredChoice })
  .refine(({ email, emailConfirmation }) => email === emailConfirmation, {
    path: ['emailConfirmation'],
    ...buildFieldError('emailMismatch'),
  });

// The phone would suggest the staff member's own address.
const emailInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  maxLength: 254,
};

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
              <Text variant="title">{t('consults.account.title')}</Text>
              <Card>
                <Row>
                  <Text variant="rowTitle" flex={1}>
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

export function AccountLinkForm({ patient }) {
  const { t, i18n } = useTranslation();
  const [linkId] = useState(createId);
  const createLink = useCreateAccountLink(patient.id);
  const form = useApiForm({
    schema,
    defaultValues: { email: '', emailConfirmation: '', language: i18n.language },
    onSubmit: (values) => createLink.mutateAsync({ id: linkId, ...values }),
    onSuccess: () => showToast(t('consults.account.saved')),
  });
  return (
    <FormScreen form={form} header={<PatientHeader patient={patient} />} submitLabel={t('consults.account.link')}>
      <View gap={4}>
        <Text variant="title">{t('consults.account.linkTitle')}</Text>
        <Text color="$textSecondary">{t('consults.account.linkHint')}</Text>
      </View>
      <TextField
        form={form}
        name="email"
        label={t('consults.account.email')}
        next="emailConfirmation"
        {...emailInputProps}
      />
      <TextField
        form={form}
        name="emailConfirmation"
        label={t('consults.account.emailAgain')}
        contextMenuHidden
        {...emailInputProps}
      />
      <ChoiceField form={form} name="language" label={t('consults.account.language')} options={LANGUAGE_OPTIONS} />
      <Notice tone="caution" message={t('consults.account.warning')} />
    </FormScreen>
  );
}
