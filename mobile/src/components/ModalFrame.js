import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { useOverlayStore } from '../store/overlays';
import { overlayStyle, View } from './layout';
import { OverlayHost } from './OverlayHost';

/** iOS drops the presentation of a modal while another one is still being dismissed. */
const IOS_DISMISSAL_MS = 450;

let lastDismissalTime = 0;

/** The store of the enclosing native modal: the `layers` drawn over its own content, by ID, frontmost last. */
const LayerStoreContext = createContext(null);

/**
 * Shows `children` over the whole screen while it is mounted. A frame inside another frame becomes a layer of the
 * same native modal, because iOS leaves a modal on screen if it is unmounted together with one that it presented.
 */
export function ModalFrame({ onClose, animationType, backgroundColor, children }) {
  const layerStore = use(LayerStoreContext);
  const { top } = useSafeAreaInsets();
  const content = (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View flex={1} paddingTop={top} backgroundColor={backgroundColor}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
  return layerStore ? (
    <Layer layerStore={layerStore} content={content} onClose={onClose} />
  ) : (
    <NativeModal content={content} animationType={animationType} onClose={onClose} />
  );
}

function Layer({ layerStore, content, onClose }) {
  const layerId = useId();
  useLayoutEffect(() => {
    layerStore.setState(({ layers }) => ({ layers: new Map(layers).set(layerId, { content, onClose }) }));
  }, [layerStore, layerId, content, onClose]);
  useLayoutEffect(
    () => () =>
      layerStore.setState(({ layers }) => ({ layers: new Map([...layers].filter(([id]) => id !== layerId)) })),
    [layerStore, layerId],
  );
  return null;
}

/** Returns false until the previous native modal has been dismissed. */
function useCanPresent() {
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');
  useLayoutEffect(
    () => () => {
      lastDismissalTime = Date.now();
    },
    [],
  );
  useEffect(() => {
    const timer = setTimeout(
      () => setCanPresent(true),
      Math.min(IOS_DISMISSAL_MS, lastDismissalTime + IOS_DISMISSAL_MS - Date.now()),
    );
    return () => clearTimeout(timer);
  }, []);
  return canPresent;
}

function NativeModal({ content, animationType, onClose }) {
  const [layerStore] = useState(() => createStore(() => ({ layers: new Map() })));
  const layers = [...useStore(layerStore, (state) => state.layers)];
  const canPresent = useCanPresent();
  const isMotionReduced = useReducedMotion();

  function handleBackButton() {
    const { dialog } = useOverlayStore.getState();
    if (dialog) dialog.close(false);
    else (layers.at(-1)?.[1].onClose ?? onClose)();
  }
  return (
    <Modal
      visible={canPresent}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : animationType}
      onRequestClose={handleBackButton}
    >
      <BottomTabBarHeightContext value={undefined}>
        <LayerStoreContext value={layerStore}>
          <OverlayHost>
            <View flex={1} aria-hidden={layers.length > 0}>
              {content}
            </View>
            {layers.map(([layerId, layer], index) => (
              <View key={layerId} {...overlayStyle} aria-hidden={index < layers.length - 1}>
                {layer.content}
              </View>
            ))}
          </OverlayHost>
        </LayerStoreContext>
      </BottomTabBarHeightContext>
    </Modal>
  );
}
