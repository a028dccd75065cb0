import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailRow, Notice, ReasonSheet, ScoreBadge, Sheet, Text, View } from '../../components';
import { VITAL_PARAMETERS } from '../../constants/vitals';
import { useVoidVitals } from '../../hooks/queries/useVitals';
import { formatDateTime, joinDetails } from '../../utils/format';
import { describeScore, formatVital } from '../../utils/vitalsText';
import { getPoints, SCORED_PARAMETERS } from '../../utils/warningScore';

/** One reading in full, with the action that voids it. */
export function ReadingSheet({ patient, reading, onClose }) {
  const { t } = useTranslation();
  const [isVoiding, setIsVoiding] = useState(false);
  const voidVitals = useVoidVitals(reading.id);

  function describeValue(parameter, text) {
    if (reading[parameter] === undefined) return t('vitals.notMeasured');
    const isScored = !reading.unscoredReason && [...SCORED_PARAMETERS, 'onO2'].includes(parameter);
    const points = isScored && getPoints(parameter, reading);
    return joinDetails(
      text ?? `${formatVital(parameter, reading)} ${VITAL_PARAMETERS[parameter].unit}`,
      points && `+${points}`,
    );
  }

  const parameters = Object.keys(VITAL_PARAMETERS).filter(
    (parameter) => SCORED_PARAMETERS.includes(parameter) || parameter in reading,
  );
  return (
    <Sheet
      title={formatDateTime(reading.takenAt)}
      subtitle={joinDetails(patient.name, t('vitals.recordedBy', { name: reading.recordedByName }))}
      trailing={!reading.voidedAt && <ScoreBadge reading={reading} />}
      footer={
        !reading.voidedAt &&
        !reading.isQueued && <Button variant="outline" label={t('vitals.void')} onPress={() => setIsVoiding(true)} />
      }
      onClose={onClose}
      gap={10}
    >
      {reading.isQueued && <Notice tone="caution" message={t('uploads.notSent')} />}
      {reading.voidedAt && (
        <Notice
          tone="danger"
          message={joinDetails(
            t('vitals.voidedBecause', { reason: reading.voidReason }),
            reading.voidedByName,
            formatDateTime(reading.voidedAt),
          )}
        />
      )}
      <View>
        {parameters.map((parameter) => (
          <DetailRow key={parameter} label={t(`vitals.long.${parameter}`)} value={describeValue(parameter)} />
        ))}
        <DetailRow
          label={t('vitals.long.onO2')}
          value={describeValue('onO2', t(reading.onO2 ? 'common.yes' : 'common.no'))}
        />
        <DetailRow
          label={t('vitals.long.consciousness')}
          value={describeValue('consciousness', formatVital('consciousness', reading))}
        />
      </View>
      <Text variant="secondary">
        {joinDetails(
          describeScore(reading),
          reading.spo2Scale === 2 && t('vitals.scale2'),
          reading.notMeasuredReason,
          reading.concerned && t('alerts.titles.concern'),
          t(`vitals.responses.${reading.response}`),
        )}
      </Text>
      {isVoiding && (
        <ReasonSheet
          title={t('vitals.void')}
          subtitle={t('vitals.voidHint')}
          suggestions={[t('vitals.wrongPatient'), t('vitals.typingError'), t('vitals.deviceError')]}
          submitLabel={t('vitals.voidConfirm')}
          submitVariant="accent"
          onSubmit={(reason) => voidVitals.mutateAsync(reason, { onSuccess: onClose })}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Sheet>
  );
}
