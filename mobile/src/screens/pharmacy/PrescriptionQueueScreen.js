import PillIcon from 'lucide-react-native/icons/pill';
import PlusIcon from 'lucide-react-native/icons/plus';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChoicePills,
  DateColumn,
  EmptyState,
  Footer,
  QueryList,
  Row,
  Screen,
  Text,
  TitleHeader,
  Touchable,
  View,
} from '../../components';
import { usePrescriptionQueue } from '../../hooks/queries/useDispensing';
import { useNow } from '../../hooks/useNow';
import { formatDate, formatDuration, formatIdentity, formatTime, joinDetails } from '../../utils/format';
import { joinMedicineNames } from '../../utils/prescription';
import { MINUTE_MS } from '../../utils/time';

const STATUSES = ['submitted', 'dispensed'];
const LONG_WAIT_MS = 30 * MINUTE_MS;

export function PrescriptionQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('submitted');
  const query = usePrescriptionQueue(status);
  const now = useNow();
  const waitingCount = status === 'submitted' && query.data?.length;
  return (
    <Screen>
      <TitleHeader title={t('pharmacy.queue')}>
        <Row flexWrap="wrap" gap={6} paddingVertical={4}>
          <ChoicePills
            options={STATUSES.map((value) => ({ value, label: t(`pharmacy.queueFilter.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
          {waitingCount > 0 && (
            <Text variant="secondary" marginLeft="auto" paddingLeft={6}>
              {joinDetails(`${waitingCount}${query.hasNextPage ? '+' : ''}`, t('pharmacy.oldestFirst'))}
            </Text>
          )}
        </Row>
      </TitleHeader>
      <QueryList
        query={query}
        extraData={now}
        keyExtractor={({ prescription }) => prescription.id}
        renderItem={(item) => (
          <QueueRow
            {...item}
            now={now}
            onPress={() => navigation.navigate('Dispense', { prescriptionId: item.prescription.id })}
          />
        )}
        empty={
          <EmptyState
            icon={PillIcon}
            title={t(`pharmacy.queueEmpty.${status}`)}
            message={t(`pharmacy.queueEmptyHint.${status}`)}
          />
        }
      />
      <Footer isAboveTabBar>
        <Button
          variant="outline"
          icon={PlusIcon}
          label={t('pharmacy.recordOutside')}
          onPress={() => navigation.navigate('OutsidePrescription')}
        />
      </Footer>
    </Screen>
  );
}

function QueueRow({ prescription, patient, unitName, unitKind, now, onPress }) {
  const { t } = useTranslation();
  const { writtenAt, resolvedAt, outside, prescriberName, items } = prescription;
  const waitingMs = now - Date.parse(writtenAt);
  const hasAllergyWarning = items.some(({ allergyWarnings }) => allergyWarnings.length > 0);
  return (
    <Touchable
      onPress={onPress}
      flexDirection="row"
      gap={12}
      paddingVertical={12}
      borderBottomWidth={1}
      borderColor="$border"
    >
      <DateColumn
        label={formatTime(resolvedAt ?? writtenAt)}
        caption={resolvedAt ? formatDate(resolvedAt, 'd MMM') : formatDuration(waitingMs)}
        captionStyle={!resolvedAt && waitingMs > LONG_WAIT_MS && { color: '$danger', fontFamily: '$semibold' }}
      />
      <View flex={1} gap={1}>
        <Row alignItems="flex-start">
          <Text variant="rowTitle" flex={1}>
            {patient.name}
          </Text>
          <View maxWidth="45%">
            <Chip
              tone={unitKind === 'emergency' ? 'warning' : 'info'}
              label={outside ? t('pharmacy.outside') : t(`unitKind.${unitKind}`)}
            />
          </View>
        </Row>
        <Text variant="secondary">{formatIdentity(patient)}</Text>
        <Text variant="secondary">{joinDetails(prescriberName, !outside && unitName)}</Text>
        <Text variant="secondary" color="$text" numberOfLines={2} marginTop={2}>
          {joinMedicineNames(prescription)}
        </Text>
        {hasAllergyWarning && (
          <Row marginTop={4}>
            <Chip tone="danger" icon={TriangleAlertIcon} label={t('pharmacy.allergyWarning')} />
          </Row>
        )}
      </View>
    </Touchable>
  );
}
