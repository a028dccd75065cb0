import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { AlertCard } from '../../components';
import { markAlertsSeen } from '../../store/seenAlerts';

/** Shows a card for each alert, and marks them as seen while its screen is focused. */
export function OpenAlerts({ alerts }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) markAlertsSeen(alerts);
  }, [alerts, isFocused]);

  return alerts.map((alert) => (
    <AlertCard
      key={alert.id}
      alert={alert}
      onOpenChart={() => navigation.push('Chart', { patientId: alert.patient.id, visitId: alert.visitId })}
    />
  ));
}
