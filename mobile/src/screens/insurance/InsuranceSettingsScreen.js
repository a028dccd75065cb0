import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Notice, QueryView, Screen, ScrollContent, Text } from '../../components';
import {
  useInsuranceSettings,
  useSaveInsuranceCredentials,
  useTestInsuranceConnection,
} from '../../hooks/queries/useInsurance';
import { ConnectionCard } from '../admin/ConnectionCard';
import { CredentialsSheet } from '../admin/CredentialsSheet';

const FIELD_NAMES = {
  vclaim: ['consumerId', 'secret', 'userKey'],
  pcare: ['consumerId', 'secret', 'userKey', 'username', 'password'],
};
const SECRET_FIELD_NAMES = ['secret', 'userKey', 'password'];

export function InsuranceSettingsScreen() {
  const { t } = useTranslation();
  const query = useInsuranceSettings();
  return (
    <Screen>
      <Header title={t('insurance.settings.title')} subtitle={t('insurance.settings.subtitle')} />
      <QueryView query={query}>
        {(settings) => (
          <ScrollContent gap={16} onRefresh={query.refetch}>
            <InsuranceConnectionCard settings={settings} />
            <Text variant="secondary">{t('insurance.settings.scope')}</Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function InsuranceConnectionCard({ settings: { available, consumerId, service } }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const connectionTest = useTestInsuranceConnection();
  const saveCredentials = useSaveInsuranceCredentials();
  const serviceName = t(`insurance.settings.services.${service}`);

  function testSavedCredentials() {
    setIsEditing(false);
    connectionTest.mutate();
  }

  return (
    <>
      <ConnectionCard
        title={t('sync.targets.insurance')}
        introduction={t('insurance.settings.introduction')}
        warning={!available && t('insurance.settings.unavailable')}
        hasCredentials={Boolean(consumerId)}
        isConfigured={available && Boolean(consumerId)}
        details={[
          [t('insurance.settings.service'), serviceName],
          [t('insurance.settings.consumerId'), consumerId],
        ]}
        connectionTest={connectionTest}
        testResult={
          connectionTest.isSuccess && (
            <Notice tone="success" icon={CircleCheckIcon} message={t('insurance.settings.connected')} />
          )
        }
        onEdit={() => setIsEditing(true)}
      />
      {isEditing && (
        <CredentialsSheet
          title={t('insurance.settings.credentials')}
          subtitle={serviceName}
          fields={FIELD_NAMES[service].map((name) => ({
            name,
            label: t(`insurance.settings.${name}`),
            isSecret: SECRET_FIELD_NAMES.includes(name),
          }))}
          onSubmit={saveCredentials.mutateAsync}
          onSaved={testSavedCredentials}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
