import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time in milliseconds, renewed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = 20_000) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
