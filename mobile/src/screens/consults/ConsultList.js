import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { ChoicePills, EmptyState, PillRow, QueryList, Row, Text, Touchable, View } from '../../components';
import { useConsults } from '../../hooks/queries/useConsults';
import { formatConsultDay, formatSlotTimes } from '../../utils/consult';
import { formatDate, formatIdentity, joinDetails } from '../../utils/format';
import { ConsultStatusChip } from './ConsultStatusChip';

export function PeriodPills({ period, onChange }) {
  const { t } = useTranslation();
  const options = ['upcoming', 'past'].map((value) => ({ value, label: t(`consults.period.${value}`) }));
  return (
    <PillRow>
      <ChoicePills options={options} value={period} onChange={onChange} />
    </PillRow>
  );
}

function ConsultRow({ consult, participant, onPress }) {
  const { t } = useTranslation();
  const { patient, slotAt, timeZone } = consult;
  const isDoctor = participant === 'doctor';
  return (
    <Touchable
      onPress={onPress}
      flexDirection="row"
      gap={14}
      paddingVertical={14}
      borderBottomWidth={1}
      borderColor="$border"
    >
      <View minWidth={40} alignItems="center" aria-hidden>
        <Text variant="figure">{formatDate(slotAt, 'd', timeZone)}</Text>
        <Text variant="label">{formatDate(slotAt, 'MMM', timeZone)}</Text>
      </View>
      <View flex={1} gap={2}>
        <Row alignItems="flex-start">
          <Text variant="rowTitle" flex={1} numberOfLines={2} paddingTop={1}>
            {isDoctor ? patient.name : consult.doctorName}
          </Text>
          <ConsultStatusChip consult={consult} participant={participant} />
        </Row>
        <Text variant="secondary" color="$text">
          {joinDetails(formatConsultDay(slotAt, timeZone), formatSlotTimes(consult))}
        </Text>
        <Text variant="secondary">
          {isDoctor
            ? formatIdentity(patient)
            : joinDetails(t('consults.forPatient', { name: patient.name }), consult.facilityName)}
        </Text>
        {consult.status === 'live' && (
          <View
            marginTop={8}
            minHeight={44}
            alignItems="center"
            justifyContent="center"
            borderRadius="$control"
            backgroundColor="$text"
          >
            <Text variant="strong" color="$background">
              {t(isDoctor ? 'consults.returnToRoom' : 'consults.join')}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

/** The consults of `period` in which the user is the `participant`: `doctor` or `patient`. */
export function ConsultList({ participant, period, onSelect }) {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useConsults(participant, period)}
      renderItem={(consult) => (
        <ConsultRow consult={consult} participant={participant} onPress={() => onSelect(consult)} />
      )}
      empty={
        <EmptyState
          icon={MessagesSquareIcon}
          title={t(`consults.empty.${period}`)}
          message={t(`consults.empty.${participant}.${period}`)}
        />
      }
    />
  );
}
