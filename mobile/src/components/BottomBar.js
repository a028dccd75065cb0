import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState } from 'react';
import { View } from 'react-native';

/** The state setter of the enclosing OverlayHost's total bottom bar height. */
export const BottomBarHeightContext = createContext(null);

/** Wraps a footer or a tab bar, and reports its height while its screen is focused, so that a toast stays above it. */
export function BottomBar({ children }) {
  const setTotalHeight = use(BottomBarHeightContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isFocused) return undefined;
    setTotalHeight((totalHeight) => totalHeight + height);
    return () => setTotalHeight((totalHeight) => totalHeight - height);
  }, [height, isFocused, setTotalHeight]);

  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
}
