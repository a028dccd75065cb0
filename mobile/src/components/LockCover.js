import LockKeyholeIcon from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { signOut } from '../hooks/queries/useSessionActions';
import { useBackButton } from '../hooks/useBackButton';
import { i18n } from '../lib/i18n';
import { confirmPhoneOwner, unlockApp } from '../store/appLock';
import { TextButton } from './Button';
import { overlayStyle, View } from './layout';
import { EmptyState } from './states';

async function requestUnlock() {
  if (await confirmPhoneOwner(i18n.t('lock.prompt'))) unlockApp();
}

/** Hides the app until the phone's owner unlocks it. The screens stay mounted, so typed input is kept. */
export function LockCover() {
  const { t } = useTranslation();
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, []);

  return (
    <View {...overlayStyle} aria-modal backgroundColor="$background">
      <EmptyState
        icon={LockKeyholeIcon}
        title={t('lock.title')}
        message={t('lock.message')}
        action={{ label: t('lock.unlock'), onPress: requestUnlock }}
      >
        <TextButton label={t('account.signOut')} marginTop={20} onPress={signOut} />
      </EmptyState>
    </View>
  );
}
