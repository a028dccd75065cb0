import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { describeError } from '../api/ApiError';

/** `hostIds` lists the mounted OverlayHosts. The last one is frontmost, and shows the toast and the dialog. */
export const useOverlayStore = create(() => ({ toast: null, dialog: null, hostIds: [] }));

/** Shows a short confirmation of something that succeeded. */
export function showToast(message) {
  useOverlayStore.setState({ toast: { message } });
}

/** Shows the failure of an action that has no form or footer to show it in. */
export function showError(error) {
  useOverlayStore.setState({ toast: { message: describeError(error), isError: true } });
}

/**
 * Shows a dialog, and resolves to true if the user confirms. `cancelLabel: null` leaves only the confirm button.
 * @param {{ title: string, message?: string, confirmLabel: string, cancelLabel?: string | null, isDestructive?: boolean }} options
 */
export function requestConfirmation(options) {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const close = (isConfirmed) => {
      useOverlayStore.setState({ dialog: null });
      resolve(isConfirmed);
    };
    useOverlayStore.setState({ dialog: { ...options, close } });
  });
}
