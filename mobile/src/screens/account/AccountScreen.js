import BuildingIcon from 'lucide-react-native/icons/building-2';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  ChoicePills,
  ListRow,
  requestConfirmation,
  Row,
  Screen,
  ScrollContent,
  Section,
  Text,
  TitleHeader,
  View,
} from '../../components';
import { CLINICIANS } from '../../constants/roles';
import { signOut } from '../../hooks/queries/useSessionActions';
import { useAccess } from '../../hooks/useAccess';
import { LANGUAGE_OPTIONS } from '../../locales';
import { useOwnEntries } from '../../offline/uploads';
import { savePreferences, usePreferencesStore } from '../../store/preferences';
import { useMembership, useSession } from '../../store/session';
import { PatientAccountRow } from '../consults/PatientAccountRow';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const membership = useMembership();
  const { hasRole } = useAccess();
  const { language, theme } = usePreferencesStore();
  const pendingCount = useOwnEntries((entry) => entry.kind !== 'chartOpen').length;

  async function requestSignOut() {
    const isConfirmed =
      pendingCount === 0 ||
      (await requestConfirmation({
        title: t('uploads.waiting', { count: pendingCount }),
        message: t('account.signOutWarning'),
        confirmLabel: t('account.signOutAnyway'),
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  }

  return (
    <Screen>
      <TitleHeader title={t('tabs.account')} />
      <ScrollContent gap={24}>
        <View>
          <Card padding={16} gap={2}>
            <Text variant="heading">{membership?.displayName ?? user.email}</Text>
            {membership && (
              <>
                <Text variant="secondary">{user.email}</Text>
                <Row flexWrap="wrap" gap={6} marginTop={10}>
                  {membership.roles.map((role) => (
                    <Chip key={role} label={t(`roles.${role}`)} />
                  ))}
                </Row>
              </>
            )}
          </Card>
          {membership && (
            <ListRow
              icon={BuildingIcon}
              title={t('account.switchFacility')}
              subtitle={membership.facility.name}
              onPress={() => navigation.navigate('FacilityPicker')}
            />
          )}
          <PatientAccountRow />
          {(hasRole(...CLINICIANS) || pendingCount > 0) && (
            <ListRow
              icon={CloudUploadIcon}
              title={t('uploads.title')}
              subtitle={pendingCount > 0 ? t('uploads.waiting', { count: pendingCount }) : t('uploads.emptyTitle')}
              onPress={() => navigation.navigate('PendingUploads')}
            />
          )}
        </View>
        <Section title={t('account.language')}>
          <Row flexWrap="wrap" gap={6}>
            <ChoicePills
              isLarge
              options={[{ value: 'system', label: t('account.followPhone') }, ...LANGUAGE_OPTIONS]}
              value={language}
              onChange={(value) => savePreferences({ language: value })}
            />
          </Row>
        </Section>
        <Section title={t('account.theme')}>
          <Row flexWrap="wrap" gap={6}>
            <ChoicePills
              isLarge
              options={[
                { value: 'system', label: t('account.followPhone') },
                { value: 'light', label: t('account.light') },
                { value: 'dark', label: t('account.dark') },
              ]}
              value={theme}
              onChange={(value) => savePreferences({ theme: value })}
            />
          </Row>
        </Section>
        <Button variant="outline" icon={LogOutIcon} label={t('account.signOut')} onPress={requestSignOut} />
      </ScrollContent>
    </Screen>
  );
}
