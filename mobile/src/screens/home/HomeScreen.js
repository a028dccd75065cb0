import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  cardStyle,
  ErrorState,
  FigureRow,
  Greeting,
  Icon,
  Pill,
  Row,
  Screen,
  ScrollContent,
  Section,
  SkeletonBlock,
  StaleDataNotice,
  Text,
  Touchable,
  View,
} from '../../components';
import { useCareUnits, useHome } from '../../hooks/queries/useHome';
import { useAccess } from '../../hooks/useAccess';
import { useNow } from '../../hooks/useNow';
import { useMembership } from '../../store/session';
import { formatDate, formatTime } from '../../utils/format';
import { getGivenName } from '../../utils/names';
import { SetupChecklist } from '../admin/SetupChecklist';
import { PendingUploadsNotice } from '../uploads/UploadNotices';
import { OpenAlerts } from './OpenAlerts';
import { headlineCountKeys, tiles } from './tiles';

const MAX_HEADLINE_COUNT = 4;

function getTimeOfDay(now) {
  const hour = Number(formatTime(now).slice(0, 2));
  if (hour < 4 || hour >= 18) return 'evening';
  if (hour < 11) return 'morning';
  return hour < 15 ? 'midday' : 'afternoon';
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { facility, displayName } = useMembership();
  const query = useHome();
  const { data: home, refetch } = query;
  const now = useNow();
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <Screen>
      <StaleDataNotice query={query} />
      <ScrollContent onRefresh={refetch}>
        <View gap={12}>
          <Row justifyContent="space-between">
            <Text variant="label" flex={1}>
              {formatDate(now, 'EEEE · d MMM')}
            </Text>
            <View maxWidth="50%">
              <Pill
                label={facility.name}
                trailingIcon={ChevronDownIcon}
                onPress={() => navigation.navigate('FacilityPicker')}
              />
            </View>
          </Row>
          <Greeting start={t(`home.greeting.${getTimeOfDay(now)}`)} emphasis={getGivenName(displayName)} />
        </View>
        <PendingUploadsNotice />
        {home && (
          <>
            <OpenAlerts alerts={home.alerts} />
            <SetupChecklist />
            <HeadlineCounts counts={home.counts} />
            <TileGrid counts={home.counts} />
          </>
        )}
        {!home && (query.error ? <ErrorState error={query.error} onRetry={refetch} /> : <HomeSkeleton />)}
      </ScrollContent>
    </Screen>
  );
}

function HomeSkeleton() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('states.loading')} gap={10}>
      <SkeletonBlock height={70} marginBottom={30} />
      {[0, 1].map((rowIndex) => (
        <Row key={rowIndex} gap={10}>
          <SkeletonBlock flex={1} height={104} borderRadius={14} />
          <SkeletonBlock flex={1} height={104} borderRadius={14} />
        </Row>
      ))}
    </View>
  );
}

function HeadlineCounts({ counts }) {
  const { t } = useTranslation();
  const keys = headlineCountKeys.filter((key) => counts[key] !== undefined).slice(0, MAX_HEADLINE_COUNT);
  if (keys.length === 0) return null;
  return <FigureRow figures={keys.map((key) => ({ value: counts[key], label: t(`home.counts.${key}`) }))} />;
}

function TileGrid({ counts }) {
  const { t } = useTranslation();
  const { isAllowed } = useAccess();
  const { careUnits, ownUnits } = useCareUnits();
  const isOthersWork = ({ unitKind }) =>
    careUnits.some(({ kind }) => kind === unitKind) && !ownUnits.some(({ kind }) => kind === unitKind);
  const visibleTiles = tiles.filter(
    (tile) => isAllowed(tile) && !isOthersWork(tile) && !(tile.isHiddenAtZero && !counts[tile.countKey]),
  );

  return (
    <Section title={t('home.yourWork')}>
      {visibleTiles.length === 0 && <Text color="$textSecondary">{t('home.noWork')}</Text>}
      <Row flexWrap="wrap" gap={0} alignItems="stretch" margin={-5}>
        {visibleTiles.map((tile) => (
          <View key={tile.key} width="50%" padding={5}>
            <Tile tile={tile} count={counts[tile.countKey]} />
          </View>
        ))}
      </Row>
    </Section>
  );
}

function Tile({ tile, count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUrgent = tile.isUrgent && count > 0;
  return (
    <Touchable flex={1} {...cardStyle} onPress={() => navigation.navigate(tile.route, tile.params)}>
      <Icon icon={tile.icon} size={22} />
      <Text variant="strong" marginTop={14}>
        {t(`tiles.${tile.key}.title`)}
      </Text>
      <Text variant={isUrgent ? 'secondaryStrong' : 'secondary'} color={isUrgent ? '$danger' : '$textSecondary'}>
        {t(`tiles.${tile.key}.subtitle`, { count: count ?? 0 })}
      </Text>
    </Touchable>
  );
}
