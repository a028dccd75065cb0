import SirenIcon from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRespondToAlert } from '../../hooks/queries/useVitals';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../lib/i18n';
import { showToast } from '../../store/overlays';
import { formatElapsed, formatIdentity, formatLocation, joinDetails } from '../../utils/format';
import { describeScore, describeTrend, describeWorstParameters, formatScore } from '../../utils/vitalsText';
import { Button } from '../Button';
import { ReasonSheet } from '../form/FormScreen';
import { Icon } from '../Icon';
import { Row, View } from '../layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

const SUGGESTION_KEYS = {
  vitals: ['reviewed', 'doctorCalled', 'oxygen', 'repeated'],
  criticalResult: ['reviewed', 'doctorCalled', 'treated', 'retested'],
};

export function getAlertTitle(alert) {
  return i18n.t(`alerts.titles.${alert.vitalSign?.alertReason ?? alert.kind}`);
}

function describeFindings({ vitalSign, previousEws, resultSummary }) {
  return vitalSign
    ? joinDetails(describeTrend(vitalSign, previousEws), describeWorstParameters(vitalSign))
    : resultSummary;
}

export function RespondSheet({ alert, onClose }) {
  const { t } = useTranslation();
  const respond = useRespondToAlert(alert);
  async function saveResponse(response) {
    await respond.mutateAsync(response);
    showToast(t('alerts.responseSaved'));
  }
  return (
    <ReasonSheet
      title={alert.patient.name}
      subtitle={joinDetails(formatIdentity(alert.patient), formatLocation(alert))}
      label={t('alerts.whatWasDone')}
      suggestions={SUGGESTION_KEYS[alert.kind].map((key) => t(`alerts.suggestions.${key}`))}
      submitLabel={t('alerts.saveResponse')}
      onSubmit={saveResponse}
      onClose={onClose}
    >
      <Notice
        tone="danger"
        icon={SirenIcon}
        message={joinDetails(alert.vitalSign && describeScore(alert.vitalSign), describeFindings(alert))}
      />
    </ReasonSheet>
  );
}

export function AlertCard({ alert, onOpenChart }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isResponding, setIsResponding] = useState(false);
  return (
    <View role="alert" gap={6} padding={16} borderRadius={16} backgroundColor="$critical">
      <Row gap={6}>
        <Icon icon={SirenIcon} size={16} color="$onCritical" />
        <Text variant="label" color="$onCritical" flex={1}>
          {getAlertTitle(alert)}
        </Text>
        <Text variant="secondary" color="$onCritical">
          {formatElapsed(alert.vitalSign?.takenAt ?? alert.raisedAt, now)}
        </Text>
      </Row>
      <Row gap={12}>
        <View flex={1} gap={2}>
          <Text variant="heading" color="$onCritical">
            {alert.patient.name}
          </Text>
          <Text variant="secondary" color="$onCritical">
            {joinDetails(formatLocation(alert), describeFindings(alert))}
          </Text>
        </View>
        {alert.vitalSign?.ews !== undefined && (
          <Text variant="display" color="$onCritical">
            {formatScore(alert.vitalSign)}
          </Text>
        )}
      </Row>
      <Row marginTop={8} gap={10} alignItems="stretch">
        <Button
          flex={1}
          minHeight={44}
          variant="primaryOnCritical"
          label={t('alerts.openChart')}
          onPress={onOpenChart}
        />
        <Button
          flex={1}
          minHeight={44}
          variant="outlineOnCritical"
          label={t('alerts.respond')}
          onPress={() => setIsResponding(true)}
        />
      </Row>
      {isResponding && <RespondSheet alert={alert} onClose={() => setIsResponding(false)} />}
    </View>
  );
}
