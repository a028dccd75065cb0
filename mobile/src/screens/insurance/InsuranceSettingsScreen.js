import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import PlugZapIcon from 'lucide-react-native/icons/plug-zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  DetailRow,
  EmptyState,
  ErrorNotice,
  Footer,
  FormSheet,
  Header,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  Text,
  TextField,
  View,
} from '../../components';
import {
  useInsuranceSettings,
  useSaveInsuranceCredentials,
  useTestInsuranceConnection,
} from '../../hooks/queries/useInsurance';
import { useApiForm } from '../../hooks/useApiForm';
import { buildRequiredText } from '../../utils/schemas';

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
      <QueryView query={query}>{(settings) => <Connection settings={settings} />}</QueryView>
    </Screen>
  );
}

function Connection({ settings }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const connectionTest = useTestInsuranceConnection();

  function closeAndTest() {
    setIsEditing(false);
    connectionTest.mutate();
  }

  return (
    <>
      <ScrollContent gap={16}>
        {!settings.available && <Notice tone="caution" message={t('insurance.settings.unavailable')} />}
        {settings.consumerId ? (
          <>
            <View>
              <DetailRow
                label={t('insurance.settings.service')}
                value={t(`insurance.settings.services.${settings.service}`)}
              />
              <DetailRow label={t('insurance.settings.consumerId')} value={settings.consumerId} />
              <DetailRow label={t('insurance.settings.secrets')} value={t('insurance.settings.encrypted')} />
            </View>
            {connectionTest.isSuccess && (
              <Notice tone="success" icon={CircleCheckIcon} message={t('insurance.settings.connected')} />
            )}
            <ErrorNotice error={connectionTest.error} />
            <Text variant="secondary">{t('insurance.settings.scope')}</Text>
          </>
        ) : (
          <EmptyState
            icon={PlugZapIcon}
            title={t('insurance.settings.notConnected')}
            message={t('insurance.settings.notConnectedHint')}
            action={{ label: t('insurance.settings.enter'), icon: KeyRoundIcon, onPress: () => setIsEditing(true) }}
          />
        )}
      </ScrollContent>
      {settings.consumerId && (
        <Footer>
          <Button variant="outline" label={t('insurance.settings.replace')} onPress={() => setIsEditing(true)} />
          <Button
            icon={PlugZapIcon}
            label={t('insurance.settings.test')}
            isLoading={connectionTest.isPending}
            onPress={() => connectionTest.mutate()}
          />
        </Footer>
      )}
      {isEditing && (
        <CredentialsSheet service={settings.service} onSaved={closeAndTest} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function CredentialsSheet({ service, onSaved, onClose }) {
  const { t } = useTranslation();
  const saveCredentials = useSaveInsuranceCredentials();
  const names = FIELD_NAMES[service];
  const form = useApiForm({
    schema: z.object(Object.fromEntries(names.map((name) => [name, buildRequiredText(200)]))),
    defaultValues: Object.fromEntries(names.map((name) => [name, ''])),
    onSubmit: saveCredentials.mutateAsync,
    onSuccess: onSaved,
  });
  return (
    <FormSheet
      form={form}
      title={t('insurance.settings.enter')}
      subtitle={t(`insurance.settings.services.${service}`)}
      submitLabel={t('insurance.settings.saveAndTest')}
      onClose={onClose}
    >
      {names.map((name, index) => (
        <TextField
          key={name}
          form={form}
          name={name}
          label={t(`insurance.settings.${name}`)}
          next={names[index + 1]}
          secureTextEntry={SECRET_FIELD_NAMES.includes(name)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      ))}
    </FormSheet>
  );
}
