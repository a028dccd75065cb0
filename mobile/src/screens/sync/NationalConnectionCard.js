import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  Chip,
  Divider,
  ErrorNotice,
  FormSheet,
  Notice,
  requestConfirmation,
  Row,
  showError,
  Text,
  TextButton,
  TextField,
  View,
} from '../../components';
import {
  useDeleteNationalCredentials,
  useSaveNationalCredentials,
  useTestNationalConnection,
} from '../../hooks/queries/useNational';
import { useApiForm } from '../../hooks/useApiForm';
import { buildRequiredText } from '../../utils/schemas';

const schema = z.object({
  organizationId: buildRequiredText(64),
  clientId: buildRequiredText(200),
  clientSecret: buildRequiredText(200),
});

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };
const SPECIFIC_TEST_FAILURES = ['notConnected', 'credentialsRejected', 'rateLimited', 'unreachable'];

export function NationalConnectionCard({ settings }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const connectionTest = useTestNationalConnection();
  const deleteCredentials = useDeleteNationalCredentials();
  const { serverConfigured, hasCredentials, organizationId } = settings;
  const isConfigured = serverConfigured && hasCredentials && Boolean(organizationId);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('national.removeTitle'),
      message: t('national.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCredentials.mutate(undefined, { onSuccess: connectionTest.reset, onError: showError });
  }

  function testSavedCredentials() {
    setIsEditing(false);
    connectionTest.mutate();
  }

  return (
    <Card gap={12}>
      <Row justifyContent="space-between" flexWrap="wrap">
        <Text variant="heading">{t('sync.targets.national')}</Text>
        <Chip
          tone={isConfigured ? 'info' : 'caution'}
          label={t(isConfigured ? 'national.saved' : 'national.notConnected')}
        />
      </Row>
      {!serverConfigured && <Notice tone="caution" message={t('national.serverNotConfigured')} />}
      {hasCredentials ? (
        <>
          <View>
            <Text variant="secondary">{t('national.organizationId')}</Text>
            <Text fontFamily="$medium">{organizationId ?? '–'}</Text>
          </View>
          <Text variant="secondary">{t('national.secretsHidden')}</Text>
          {connectionTest.data && <TestResult result={connectionTest.data} />}
          <ErrorNotice error={connectionTest.error} />
          <Button
            variant="outline"
            label={t('national.test')}
            isLoading={connectionTest.isPending}
            onPress={() => connectionTest.mutate()}
          />
          <Divider />
          <Row justifyContent="space-between">
            <TextButton label={t('national.replace')} onPress={() => setIsEditing(true)} />
            <TextButton
              label={t('common.remove')}
              color="$danger"
              disabled={deleteCredentials.isPending}
              onPress={confirmRemoval}
            />
          </Row>
        </>
      ) : (
        <>
          <Text color="$textSecondary">{t('national.introduction')}</Text>
          <Button icon={KeyRoundIcon} label={t('national.enter')} onPress={() => setIsEditing(true)} />
        </>
      )}
      {isEditing && (
        <CredentialsSheet
          organizationId={organizationId}
          onSaved={testSavedCredentials}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

function TestResult({ result: { connected, reason } }) {
  const { t } = useTranslation();
  if (connected) return <Notice tone="success" icon={CircleCheckIcon} message={t('national.testPassed')} />;
  return (
    <Notice
      tone="danger"
      message={t(`national.testFailed.${SPECIFIC_TEST_FAILURES.includes(reason) ? reason : 'other'}`)}
    />
  );
}

function CredentialsSheet({ organizationId = '', onSaved, onClose }) {
  const { t } = useTranslation();
  const saveCredentials = useSaveNationalCredentials();
  const form = useApiForm({
    schema,
    defaultValues: { organizationId, clientId: '', clientSecret: '' },
    onSubmit: saveCredentials.mutateAsync,
    onSuccess: onSaved,
  });
  return (
    <FormSheet
      form={form}
      title={t('national.credentials')}
      subtitle={t('national.credentialsHint')}
      submitLabel={t('national.saveAndTest')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="organizationId"
        label={t('national.organizationId')}
        next="clientId"
        {...VERBATIM_INPUT}
      />
      <TextField form={form} name="clientId" label={t('national.clientId')} next="clientSecret" {...VERBATIM_INPUT} />
      <TextField
        form={form}
        name="clientSecret"
        label={t('national.clientSecret')}
        secureTextEntry
        onSubmitEditing={form.submit}
        {...VERBATIM_INPUT}
      />
    </FormSheet>
  );
}
