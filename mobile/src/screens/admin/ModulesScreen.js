import { useTranslation } from 'react-i18next';

import {
  Header,
  QueryView,
  requestConfirmation,
  Screen,
  ScrollContent,
  Section,
  showError,
  SwitchRow,
  Text,
  View,
} from '../../components';
import { useFacilitySetup, useSetModuleEnabled } from '../../hooks/queries/useAdministration';
import { useAccess } from '../../hooks/useAccess';

const MODULE_GROUPS = {
  care: ['outpatient', 'inpatient', 'emergency', 'telemedicine'],
  services: ['laboratory', 'radiology', 'pharmacy', 'billing'],
  connections: ['insurance', 'nationalSync', 'ai'],
};

export function ModulesScreen() {
  const { t } = useTranslation();
  const query = useFacilitySetup();
  return (
    <Screen>
      <Header title={t('setup.rows.modules.title')} subtitle={t('setup.modules.subtitle')} />
      <QueryView query={query}>
        {({ subscribedModules }) => (
          <ScrollContent gap={24} onRefresh={query.refetch}>
            {Object.entries(MODULE_GROUPS).map(([group, modules]) => (
              <Section key={group} title={t(`setup.modules.groups.${group}`)} gap={0}>
                {modules.map((module) => (
                  <ModuleSwitch key={module} module={module} isSubscribed={subscribedModules.includes(module)} />
                ))}
              </Section>
            ))}
            <Text variant="secondary">{t('setup.modules.alwaysOn')}</Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function ModuleSwitch({ module, isSubscribed }) {
  const { t } = useTranslation();
  const isEnabled = useAccess().hasModule(module);
  const setModuleEnabled = useSetModuleEnabled();
  const name = t(`setup.modules.names.${module}`);

  async function toggleModule(enabled) {
    const isConfirmed =
      enabled ||
      (await requestConfirmation({
        title: t('setup.modules.disableTitle', { name }),
        message: t(module === 'billing' ? 'setup.modules.disableBillingMessage' : 'setup.modules.disableMessage'),
        confirmLabel: t('setup.modules.disable'),
        isDestructive: true,
      }));
    if (isConfirmed) setModuleEnabled.mutate({ module, enabled }, { onError: showError });
  }

  return (
    <View paddingVertical={8} borderBottomWidth={1} borderColor="$border">
      <SwitchRow
        label={name}
        hint={t(isSubscribed ? `setup.modules.hints.${module}` : 'setup.modules.notSubscribed')}
        value={setModuleEnabled.isPending ? setModuleEnabled.variables.enabled : isEnabled}
        disabled={!isSubscribed || setModuleEnabled.isPending}
        onChange={toggleModule}
      />
    </View>
  );
}
