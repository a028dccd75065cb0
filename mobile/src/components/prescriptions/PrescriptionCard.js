import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { formatDate, formatInteger, formatTime, joinDetails } from '../../utils/format';
import { describeRegimen, getDisplayStatus } from '../../utils/prescription';
import { Chip } from '../Chip';
import { cardStyle, Divider, Row, View } from '../layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const STATUS_TONES = {
  draft: 'neutral',
  submitted: 'caution',
  issued: 'info',
  returned: 'danger',
  dispensed: 'success',
  cancelled: 'neutral',
};

function PrescriptionStatusChip({ prescription }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(prescription);
  return <Chip tone={STATUS_TONES[status]} label={t(`prescription.status.${status}`)} />;
}

/** A medicine's name over its regimen, with its quantity as a figure. */
export function MedicineLine({ line, isCancelled }) {
  return (
    <Row alignItems="flex-start" gap={12}>
      <View flex={1} gap={1}>
        <Text variant="rowTitle" textDecorationLine={isCancelled ? 'line-through' : 'none'}>
          {line.name}
        </Text>
        <Text variant="secondary">{describeRegimen(line)}</Text>
        {line.instructions ? <Text variant="secondary">{line.instructions}</Text> : null}
      </View>
      <QuantityFigure qty={line.qty} unit={line.unit} />
    </Row>
  );
}

export function QuantityFigure({ qty, unit, color = '$text' }) {
  return (
    <View alignItems="flex-end" maxWidth="40%">
      <Text variant="figure" lineHeight={26} color={color}>
        {formatInteger(qty)}
      </Text>
      {unit ? <Text variant="caption">{unit}</Text> : null}
    </View>
  );
}

/** States why a medicine matches an allergy, and who acknowledged that. `allergies` adds its severity and reaction. */
export function AllergyWarningNotice({ warning, allergies }) {
  const { t } = useTranslation();
  const { match, substance, acknowledgedByName } = warning;
  const allergy = allergies?.items.find(({ id }) => id === warning.allergyId);
  const reaction =
    allergy &&
    joinDetails(allergy.severity !== 'unknown' && t(`allergies.severities.${allergy.severity}`), allergy.reaction);
  const acknowledgement = acknowledgedByName && t('prescription.acknowledgedBy', { name: acknowledgedByName });
  return (
    <Notice
      tone={match === 'crossReactivity' ? 'warning' : 'danger'}
      icon={TriangleAlertIcon}
      message={[t(`prescription.match.${match}`, { substance }), reaction && `${reaction}.`, acknowledgement]
        .filter(Boolean)
        .join(' ')}
    />
  );
}

/** A whole prescription with its status. It needs no membership if `timeZone` is given. */
export function PrescriptionCard({ prescription, timeZone, onPress }) {
  const { writtenAt, prescriberName, status, reason, items } = prescription;
  const Container = onPress ? Touchable : View;
  return (
    <Container {...cardStyle} gap={12} {...(onPress && { onPress })}>
      <Row justifyContent="space-between" alignItems="flex-start">
        <View flex={1}>
          <Text variant="secondaryStrong">
            {joinDetails(formatDate(writtenAt, undefined, timeZone), formatTime(writtenAt, timeZone))}
          </Text>
          <Text variant="secondary">{prescriberName}</Text>
        </View>
        <PrescriptionStatusChip prescription={prescription} />
      </Row>
      {status === 'returned' && reason ? <Notice tone="danger" message={reason} /> : null}
      <Divider />
      {items.map((line) => (
        <View key={line.id} gap={8}>
          <MedicineLine line={line} isCancelled={status === 'cancelled'} />
          {line.allergyWarnings.map((warning) => (
            <AllergyWarningNotice key={warning.allergyId} warning={warning} />
          ))}
        </View>
      ))}
    </Container>
  );
}
