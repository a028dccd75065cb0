import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, requestConfirmation, showError, TextButton } from '../../components';
import {
  useDeleteNationalCredentials,
  useSaveNationalCredentials,
  useTestNationalConnection,
} from '../../hooks/queries/useNational';
import { ConnectionCard } from '../admin/ConnectionCard';
import { CredentialsSheet } from '../admin/CredentialsSheet';

const SPECIFIC_TEST_FAILURES = ['notConnected', 'credentialsRejected', 'rateLimited', 'unreachable'];

export function NationalConnectionCard({ settings }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const connectionTest = useTestNationalConnection();
  const saveCredentials = useSaveNationalCredentials();
  const deleteCredentials = useDeleteNationalCredentials();
  const { serverConfigured, hasCredentials, organizationId } = settings;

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
    <>
      <ConnectionCard
        title={t('sync.targets.national')}
        introduction={t('national.introduction')}
        warning={!serverConfigured && t('national.serverNotConfigured')}
        hasCredentials={hasCredentials}
        isConfigured={serverConfigured && hasCredentials && Boolean(organizationId)}
        details={[[t('national.organizationId'), organizationId]]}
        connectionTest={connectionTest}
        testResult={connectionTest.data && <TestResult result={connectionTest.data} />}
        removeButton={
          <TextButton
            label={t('common.remove')}
            color="$danger"
            disabled={deleteCredentials.isPending}
            onPress={confirmRemoval}
          />
        }
        onEdit={() => setIsEditing(true)}
      />
      {isEditing && (
        <CredentialsSheet
          title={t('national.credentials')}
          subtitle={t('national.credentialsHint')}
          fields={[
            {
              name: 'organizationId',
              label: t('national.organizationId'),
              maxLength: 64,
              initialValue: organizationId,
            },
            { name: 'clientId', label: t('national.clientId') },
            { name: 'clientSecret', label: t('national.clientSecret'), isSecret: true },
          ]}
          onSubmit={saveCredentials.mutateAsync}
          onSaved={testSavedCredentials}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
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
