import { useNavigation } from '@react-navigation/native';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, Row, Text, View } from '../../components';
import { useFacilitySetup } from '../../hooks/queries/useAdministration';
import { useAccess } from '../../hooks/useAccess';

const STEP_DESTINATIONS = {
  units: ['Units'],
  beds: ['Units'],
  members: ['Members'],
  prices: ['PriceList'],
  tests: ['PriceList', { kind: 'test' }],
};

function getHintKey(step, facility) {
  return `setup.checklist.${step}.${step === 'members' && facility.type === 'pharmacy' ? 'pharmacyHint' : 'hint'}`;
}

/** Shown on an admin's Home until every step is done. */
export function SetupChecklist() {
  return useAccess().hasRole('admin') ? <ChecklistCard /> : null;
}

function ChecklistCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checklist = [], facility } = useFacilitySetup().data ?? {};
  const doneCount = checklist.filter(({ done }) => done).length;
  if (doneCount === checklist.length) return null;

  return (
    <Card gap={0} paddingBottom={4}>
      <Row justifyContent="space-between">
        <Text variant="heading" role="heading" flexShrink={1}>
          {t('setup.checklist.title')}
        </Text>
        <Text variant="secondary">{t('setup.checklist.progress', { doneCount, stepCount: checklist.length })}</Text>
      </Row>
      <Row aria-hidden gap={4} marginTop={10} marginBottom={4}>
        {checklist.map(({ step }, index) => (
          <View
            key={step}
            flex={1}
            height={4}
            borderRadius={2}
            backgroundColor={index < doneCount ? '$success' : '$border'}
          />
        ))}
      </Row>
      {checklist.map(({ step, done }) => (
        <ListRow
          key={step}
          leading={
            <Icon icon={done ? CircleCheckIcon : CircleIcon} size={22} color={done ? '$success' : '$borderStrong'} />
          }
          title={t(`setup.checklist.${step}.title`)}
          subtitle={t(done ? 'setup.checklist.done' : getHintKey(step, facility))}
          paddingVertical={10}
          onPress={() => navigation.navigate(...STEP_DESTINATIONS[step])}
        />
      ))}
      <ListRow
        leading={<Icon icon={LayoutGridIcon} size={22} color="$textSecondary" />}
        title={t('setup.checklist.modules.title')}
        subtitle={t('setup.checklist.modules.hint')}
        paddingVertical={10}
        borderBottomWidth={0}
        onPress={() => navigation.navigate('Modules')}
      />
    </Card>
  );
}
