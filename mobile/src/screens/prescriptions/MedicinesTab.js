import { useNavigation } from '@react-navigation/native';
import PillIcon from 'lucide-react-native/icons/pill';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Footer, List, ListRow, Section, Text, View } from '../../components';
import { PrescriptionCard } from '../../components/prescriptions';
import { useAccess } from '../../hooks/useAccess';
import { formatDate, getLocalDate, joinDetails } from '../../utils/format';
import { listChartPrescriptions, listRunningCourses } from '../../utils/prescription';
import { useChartContext } from '../chart/ChartContext';
import { useOpenPrescription } from './useOpenPrescription';

export function MedicinesTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chart, activeRecord, query } = useChartContext();
  const canPrescribe = useAccess().hasRole('doctor') && Boolean(activeRecord);
  const openPrescription = useOpenPrescription(chart.patient.id);
  const prescriptions = listChartPrescriptions(chart);
  const loadEarlierAction = {
    label: t('prescription.loadEarlier'),
    variant: 'outline',
    isLoading: query.isFetching,
    onPress: () => query.fetchNextPage(),
  };

  return (
    <View flex={1}>
      <List
        query={query}
        items={prescriptions}
        header={prescriptions.length > 0 ? <RunningCourses prescriptions={prescriptions} /> : null}
        renderItem={(prescription) => (
          <View paddingTop={8}>
            <PrescriptionCard prescription={prescription} onPress={() => openPrescription(prescription)} />
          </View>
        )}
        empty={
          <EmptyState
            icon={PillIcon}
            title={t(query.hasNextPage ? 'prescription.noneRecent' : 'prescription.noneInChart')}
            message={t('prescription.noneInChartHint')}
            action={query.hasNextPage ? loadEarlierAction : undefined}
          />
        }
      />
      {canPrescribe && (
        <Footer isAboveTabBar>
          <Button
            icon={PlusIcon}
            label={t('prescription.write')}
            onPress={() =>
              navigation.navigate('Prescribe', { patientId: chart.patient.id, visitId: activeRecord.visit.id })
            }
          />
        </Footer>
      )}
    </View>
  );
}

function RunningCourses({ prescriptions }) {
  const { t } = useTranslation();
  const courses = listRunningCourses(prescriptions, getLocalDate());
  return (
    <View gap={20} paddingTop={16}>
      {courses.length > 0 && (
        <Section title={t('prescription.runningCourses')} gap={0}>
          {courses.map(({ id, name, dose, frequency, lastDate }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={joinDetails(dose, frequency)}
              trailing={
                <Text variant="secondary">{t('prescription.until', { date: formatDate(lastDate, 'd MMM') })}</Text>
              }
            />
          ))}
        </Section>
      )}
      <Section title={t('prescription.all')} />
    </View>
  );
}
