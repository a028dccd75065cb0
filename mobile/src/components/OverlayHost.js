import { useEffect, useId, useState } from 'react';

import { useAppLockStore } from '../store/appLock';
import { useOverlayStore } from '../store/overlays';
import { useSession } from '../store/session';
import { BottomBarHeightContext } from './BottomBar';
import { Dialog } from './Dialog';
import { View } from './layout';
import { LockCover } from './LockCover';
import { Toast } from './Toast';

/**
 * Draws the toast, the dialog and the lock cover over `children`. A native modal covers the rest of the app,
 * so the app's root and every modal have a host of their own.
 */
export function OverlayHost({ children }) {
  const hostId = useId();
  const { toast, dialog, hostIds } = useOverlayStore();
  const isSignedIn = Boolean(useSession());
  const isLocked = useAppLockStore((state) => state.isLocked) && isSignedIn;
  const isFrontmost = hostIds.at(-1) === hostId;
  const [bottomBarHeight, setBottomBarHeight] = useState(0);

  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => useOverlayStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return (
    <>
      <View flex={1} aria-hidden={isFrontmost && (isLocked || Boolean(dialog))}>
        <BottomBarHeightContext value={setBottomBarHeight}>{children}</BottomBarHeightContext>
      </View>
      {isFrontmost && toast && <Toast toast={toast} bottomBarHeight={bottomBarHeight} />}
      {isFrontmost && dialog && <Dialog {...dialog} />}
      {isFrontmost && isLocked && <LockCover />}
    </>
  );
}
