import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import {
  BrandMark,
  cardStyle,
  Icon,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  Text,
  TitleHeader,
  Touchable,
  View,
} from '../../components';
import { useFacilitySetup } from '../../hooks/queries/useAdministration';
import { useAccess } from '../../hooks/useAccess';
import { joinDetails } from '../../utils/format';
import { setupSections } from './setupSections';

export function SetupScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useFacilitySetup();
  const { isAllowed } = useAccess();
  const sections = setupSections
    .map((section) => ({ ...section, rows: section.rows.filter(isAllowed) }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <Screen>
      <TitleHeader title={t('setup.title')} />
      <QueryView query={query}>
        {(setup) => (
          <ScrollContent gap={24} onRefresh={query.refetch}>
            <FacilityCard facility={setup.facility} onPress={() => navigation.navigate('FacilityDetails')} />
            {sections.map((section) => (
              <Section key={section.key} title={t(`setup.sections.${section.key}`)} gap={0}>
                {section.rows.map(({ key, icon, route, params, countKey }) => (
                  <ListRow
                    key={key}
                    icon={icon}
                    title={t(`setup.rows.${key}.title`)}
                    subtitle={t(`setup.rows.${key}.subtitle`, {
                      count: setup[countKey],
                      enabledCount: setup.facility.enabledModules.length,
                      subscribedCount: setup.subscribedModules.length,
                    })}
                    onPress={() => navigation.navigate(route, params)}
                  />
                ))}
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function FacilityCard({ facility, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      {...cardStyle}
      label={`${t('setup.details.title')}: ${facility.name}`}
      flexDirection="row"
      alignItems="center"
      gap={14}
      onPress={onPress}
    >
      <BrandMark size={38} />
      <View flex={1} gap={1}>
        <Text variant="heading">{facility.name}</Text>
        <Text variant="secondary">{joinDetails(t(`facilityType.${facility.type}`), facility.timeZone)}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {facility.address ?? t('setup.details.addAddress')}
        </Text>
      </View>
      <Icon icon={ChevronRightIcon} size={18} color="$textSecondary" />
    </Touchable>
  );
}
