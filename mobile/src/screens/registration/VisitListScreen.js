import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChoicePills,
  DateColumn,
  EmptyState,
  IconButton,
  InsuranceChip,
  PillRow,
  QueryList,
  Row,
  Screen,
  Text,
  TitleHeader,
  Touchable,
  View,
  VisitStatusChip,
} from '../../components';
import { useVisitsOfDay } from '../../hooks/queries/useRegistration';
import { useNow } from '../../hooks/useNow';
import { formatDate, formatIdentity, formatTime, getLocalDate } from '../../utils/format';
import { addDays } from '../../utils/time';
import { describeAssignment } from './assignmentText';

const STATUSES = ['registered', 'inCare', 'awaitingPayment', 'closed', 'cancelled'];

export function VisitListScreen({ navigation }) {
  const { t } = useTranslation();
  const [daysAgo, setDaysAgo] = useState(0);
  const [status, setStatus] = useState(undefined);
  const date = addDays(getLocalDate(useNow()), -daysAgo);
  const query = useVisitsOfDay({ date, status });
  const statusOptions = [
    { label: t('visits.all') },
    ...STATUSES.map((value) => ({ value, label: t(`visitStatus.${value}`) })),
  ];
  const isUnfiltered = daysAgo === 0 && !status;

  return (
    <Screen>
      <TitleHeader
        title={t('visits.title')}
        trailing={
          <Row gap={0} marginRight={-12}>
            <IconButton
              icon={ChevronLeftIcon}
              label={t('visits.previousDay')}
              onPress={() => setDaysAgo(daysAgo + 1)}
            />
            <Text variant="strong" aria-live="polite" minWidth={60} textAlign="center">
              {daysAgo === 0 ? t('time.today') : formatDate(date, 'd MMM')}
            </Text>
            <IconButton
              icon={ChevronRightIcon}
              label={t('visits.nextDay')}
              disabled={daysAgo === 0}
              color={daysAgo === 0 ? '$border' : '$text'}
              onPress={() => setDaysAgo(daysAgo - 1)}
            />
          </Row>
        }
      >
        <PillRow>
          <ChoicePills options={statusOptions} value={status} onChange={setStatus} />
        </PillRow>
      </TitleHeader>
      <QueryList
        query={query}
        keyExtractor={({ visit }) => visit.id}
        empty={
          <EmptyState
            icon={CalendarDaysIcon}
            title={t(isUnfiltered ? 'visits.noneToday' : 'visits.noneInFilter')}
            message={t(isUnfiltered ? 'visits.noneTodayHint' : 'visits.noneInFilterHint')}
            action={
              isUnfiltered
                ? { label: t('visits.register'), icon: PlusIcon, onPress: () => navigation.navigate('Registration') }
                : undefined
            }
          />
        }
        renderItem={(item) => (
          <VisitRow {...item} onPress={() => navigation.navigate('PatientDetails', { patientId: item.patient.id })} />
        )}
      />
    </Screen>
  );
}

function VisitRow({ patient, visit, onPress }) {
  return (
    <Touchable
      flexDirection="row"
      gap={6}
      paddingVertical={12}
      borderBottomWidth={1}
      borderColor="$border"
      onPress={onPress}
    >
      <DateColumn label={formatTime(visit.openedAt)} />
      <View flex={1} gap={1}>
        <Row alignItems="flex-start">
          <Text variant="rowTitle" flex={1} numberOfLines={2} paddingTop={1}>
            {patient.name}
          </Text>
          <VisitStatusChip status={visit.status} />
        </Row>
        <Text variant="secondary">{formatIdentity(patient)}</Text>
        <Text variant="secondary">{describeAssignment(visit)}</Text>
        {visit.payer === 'insurance' && (
          <Row marginTop={4}>
            <InsuranceChip visit={visit} />
          </Row>
        )}
      </View>
    </Touchable>
  );
}
