import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const IDENTITY = { scale: 1, x: 0, y: 0 };

/** Returns `transform` scaled by `factor` around `focus`, then moved by `offset`, with the content still covering `size`. */
export function computeTransform(
  transform,
  size,
  { factor = 1, focus = { x: size.width / 2, y: size.height / 2 }, offset = { x: 0, y: 0 } },
) {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const computeTranslation = (axis, length) => {
    const focusFromCentre = focus[axis] - length / 2;
    const limit = ((scale - 1) * length) / 2;
    return clamp(
      focusFromCentre + ((transform[axis] - focusFromCentre) * scale) / transform.scale + offset[axis],
      -limit,
      limit,
    );
  };
  return { scale, x: computeTranslation('x', size.width), y: computeTranslation('y', size.height) };
}

/** Returns the `gesture` and `onLayout` of a viewport, and the animated `style` of the content that fills it. */
export function useZoom() {
  const transform = useSharedValue(IDENTITY);
  const size = useSharedValue({ width: 0, height: 0 });

  function applyChange(change) {
    'worklet';
    transform.set(computeTransform(transform.get(), size.get(), change));
  }

  const pinch = Gesture.Pinch().onChange((event) =>
    applyChange({ factor: event.scaleChange, focus: { x: event.focalX, y: event.focalY } }),
  );
  const pan = Gesture.Pan().onChange((event) => applyChange({ offset: { x: event.changeX, y: event.changeY } }));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((event) =>
      applyChange({ factor: transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, focus: { x: event.x, y: event.y } }),
    );

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = transform.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    onLayout: ({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height }),
    multiplyScale: (factor) => applyChange({ factor }),
    reset: () => transform.set(IDENTITY),
  };
}
