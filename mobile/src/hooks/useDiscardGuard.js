import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { i18n } from '../lib/i18n';
import { requestConfirmation } from '../store/overlays';

export function confirmDiscard() {
  return requestConfirmation({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the screen is left, by any means, while `isDirty` is true and `isSavedRef.current` is not. */
export function useDiscardGuard(isDirty, isSavedRef) {
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef?.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
