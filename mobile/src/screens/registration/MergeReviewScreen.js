import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import MergeIcon from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  cardStyle,
  EmptyState,
  ErrorNotice,
  Footer,
  Header,
  Icon,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  showToast,
  Text,
  Touchable,
  View,
} from '../../components';
import { useMergePatients, useRegistration } from '../../hooks/queries/useRegistration';
import { createId } from '../../lib/adapters';
import { formatDate, joinDetails } from '../../utils/format';
import { describeField, getFieldLabel } from './patientFields';

const COMPARED_FIELDS = ['birthDate', 'sex', 'nationalId', 'insuranceNo', 'phone', 'address'];

export function MergeReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const firstQuery = useRegistration(route.params.patientId);
  const secondQuery = useRegistration(route.params.otherPatientId);

  function openSurvivor({ patient }) {
    showToast(t('merge.done', { mrn: patient.mrn }));
    navigation.popToTop();
    navigation.navigate('PatientDetails', { patientId: patient.id });
  }

  return (
    <Screen>
      <Header title={t('merge.title')} subtitle={t('merge.subtitle')} />
      <QueryView query={firstQuery.data ? secondQuery : firstQuery}>
        {() =>
          firstQuery.data.patient.id === secondQuery.data.patient.id ? (
            <EmptyState icon={MergeIcon} title={t('merge.alreadyMerged')} />
          ) : (
            <MergeForm records={[firstQuery.data, secondQuery.data]} onMerged={openSurvivor} />
          )
        }
      </QueryView>
    </Screen>
  );
}

/** Prefers an identified record, then the older record number. */
function getDefaultSurvivorId(records) {
  const getRank = ({ patient }) => `${patient.unidentified ? 1 : 0}${patient.mrn}`;
  return records[getRank(records[0]) < getRank(records[1]) ? 0 : 1].patient.id;
}

function MergeForm({ records, onMerged }) {
  const { t } = useTranslation();
  const [mergeId] = useState(createId);
  const [targetId, setTargetId] = useState(() => getDefaultSurvivorId(records));
  const mergePatients = useMergePatients();
  const [target, source] = (records[0].patient.id === targetId ? records : [...records].reverse()).map(
    ({ patient }) => patient,
  );
  const refusalCode =
    (source.nationalId && target.nationalId && 'nationalIdsDiffer') ||
    (target.unidentified && !source.unidentified && 'targetUnidentified');

  const describeVisits = ({ visitCount, visits: [latest] }) =>
    joinDetails(String(visitCount), latest && t('merge.latestVisit', { date: formatDate(latest.openedAt) }));

  return (
    <>
      <ScrollContent gap={6}>
        <Row role="radiogroup" aria-label={t('merge.subtitle')} gap={10} alignItems="stretch">
          {records.map(({ patient }) => (
            <RecordChoice
              key={patient.id}
              patient={patient}
              isKept={patient.id === targetId}
              onPress={() => setTargetId(patient.id)}
            />
          ))}
        </Row>
        <View>
          {COMPARED_FIELDS.map((field) => {
            const values = records.map(({ patient }) => describeField(patient, field));
            return (
              <ComparisonRow
                key={field}
                label={getFieldLabel(field)}
                values={values}
                isDifferent={values.every(Boolean) && values[0] !== values[1]}
              />
            );
          })}
          <ComparisonRow label={t('visits.title')} values={records.map(describeVisits)} />
        </View>
      </ScrollContent>
      <Footer
        hint={
          refusalCode
            ? t(`errors.${refusalCode}`)
            : t('merge.consequence', { sourceMrn: source.mrn, targetMrn: target.mrn })
        }
      >
        <ErrorNotice error={mergePatients.error} />
        <Button
          icon={MergeIcon}
          label={t('merge.submit', { mrn: target.mrn })}
          disabled={Boolean(refusalCode)}
          isLoading={mergePatients.isPending}
          onPress={() =>
            mergePatients.mutate({ id: mergeId, sourceId: source.id, targetId: target.id }, { onSuccess: onMerged })
          }
        />
      </Footer>
    </>
  );
}

function RecordChoice({ patient, isKept, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      isSelected={isKept}
      flex={1}
      {...cardStyle}
      padding={isKept ? 11 : 12}
      {...(isKept && { borderWidth: 2, borderColor: '$text' })}
      gap={2}
      onPress={onPress}
    >
      <Row gap={6} marginBottom={4}>
        <Icon icon={isKept ? CircleCheckIcon : CircleIcon} size={18} color={isKept ? '$text' : '$borderStrong'} />
        <Text variant="label" color={isKept ? '$text' : '$textMuted'} flexShrink={1}>
          {t(isKept ? 'merge.kept' : 'merge.mergedAway')}
        </Text>
      </Row>
      <Text variant="heading" fontSize={18} lineHeight={23}>
        {patient.name}
      </Text>
      <Text variant="secondary">{t('patient.mrn', { mrn: patient.mrn })}</Text>
    </Touchable>
  );
}

function ComparisonRow({ label, values, isDifferent }) {
  const { t } = useTranslation();
  return (
    <View accessible gap={2} paddingVertical={9} borderBottomWidth={1} borderColor="$border">
      <Row justifyContent="space-between">
        <Text variant="caption" flexShrink={1}>
          {label}
        </Text>
        {isDifferent && (
          <Text variant="caption" fontFamily="$semibold" color="$warning">
            {t('merge.differs')}
          </Text>
        )}
      </Row>
      <Row gap={10} alignItems="flex-start">
        {values.map((value, index) => (
          <Text
            key={index}
            flex={1}
            flexBasis={0}
            fontSize={13}
            {...(isDifferent && { color: '$warning', fontFamily: '$medium' })}
          >
            {value ?? '–'}
          </Text>
        ))}
      </Row>
    </View>
  );
}
