import AtSignIcon from 'lucide-react-native/icons/at-sign';
import BabyIcon from 'lucide-react-native/icons/baby';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import MergeIcon from 'lucide-react-native/icons/merge';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailRow,
  Footer,
  ListRow,
  Notice,
  QueryScreen,
  requestConfirmation,
  Screen,
  ScrollContent,
  Section,
  showError,
  showToast,
  StaleDataNotice,
  TextButton,
} from '../../components';
import { CLINICIANS } from '../../constants/roles';
import { useRegistration, useUndoMerge } from '../../hooks/queries/useRegistration';
import { useAccess } from '../../hooks/useAccess';
import { formatDate, formatIdentity, getLocalDate, joinDetails } from '../../utils/format';
import { getAge } from '../../utils/time';
import { DeskHeader } from './DeskHeader';
import { BACKGROUND_FIELDS, describeField, getFieldLabel } from './patientFields';
import { EarlierVisits, OpenVisits } from './VisitSections';

const MAIN_FIELDS = ['birthDate', 'sex', 'nationalId', 'insuranceNo', 'phone', 'address'];
const MOTHER_AGE_RANGE = { min: 10, max: 60 };

function canBeMother({ sex, birthDate }) {
  const { years } = getAge(birthDate, getLocalDate());
  return sex === 'female' && years >= MOTHER_AGE_RANGE.min && years <= MOTHER_AGE_RANGE.max;
}

/** A patient's demographics, visits and merges. For a clerk, this is the whole chart. */
export function PatientDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useRegistration(route.params.patientId);
  const { hasRole, hasModule } = useAccess();
  const isClerk = hasRole('clerk');
  const openRoute = (name) => () => navigation.navigate(name, { patientId: query.data.patient.id });

  return (
    <QueryScreen query={query} title={t('patient.details')}>
      {({ patient, mother, visits, visitCount, merges }) => (
        <Screen>
          <DeskHeader patient={patient} />
          <StaleDataNotice query={query} />
          <ScrollContent gap={24} onRefresh={query.refetch}>
            {patient.unidentified && <Notice tone="caution" message={t('registration.unidentifiedNotice')} />}
            <OpenVisits patient={patient} visits={visits} />
            <Section
              title={t('patient.details')}
              trailing={
                isClerk && <TextButton label={t('registration.editDetails')} onPress={openRoute('EditPatient')} />
              }
              gap={0}
            >
              {[...MAIN_FIELDS, ...BACKGROUND_FIELDS.filter((field) => patient[field])].map((field) => (
                <DetailRow key={field} label={getFieldLabel(field)} value={describeField(patient, field)} />
              ))}
              {mother && (
                <ListRow
                  title={t('registration.childOf', { name: mother.name })}
                  subtitle={formatIdentity(mother)}
                  onPress={() => navigation.push('PatientDetails', { patientId: mother.id })}
                />
              )}
            </Section>
            {merges.length > 0 && (
              <Section title={t('merge.mergedRecords')} gap={0}>
                {merges.map((merge) => (
                  <MergeRow key={merge.id} merge={merge} canUndo={isClerk} />
                ))}
              </Section>
            )}
            {isClerk && (
              <Section title={t('registration.record')} gap={0}>
                {hasRole(...CLINICIANS) && (
                  <ListRow icon={ClipboardListIcon} title={t('alerts.openChart')} onPress={openRoute('Chart')} />
                )}
                {hasModule('telemedicine') && (
                  <ListRow
                    icon={AtSignIcon}
                    title={t('consults.account.title')}
                    onPress={openRoute('ConsultAccount')}
                  />
                )}
                {canBeMother(patient) && (
                  <ListRow
                    icon={BabyIcon}
                    title={t('registration.registerNewborn')}
                    subtitle={t('registration.newbornHint')}
                    onPress={openRoute('Newborn')}
                  />
                )}
                <ListRow
                  icon={MergeIcon}
                  title={t('merge.start')}
                  subtitle={t('merge.startHint')}
                  onPress={openRoute('MergeSearch')}
                />
              </Section>
            )}
            <EarlierVisits visits={visits} visitCount={visitCount} />
          </ScrollContent>
          {isClerk && (
            <Footer>
              <Button icon={PlusIcon} label={t('registration.newVisit')} onPress={openRoute('VisitCreate')} />
            </Footer>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

function MergeRow({ merge, canUndo }) {
  const { t } = useTranslation();
  const undoMerge = useUndoMerge(merge.id);
  const { name, mrn } = merge.source;

  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      title: t('merge.undoTitle'),
      message: t('merge.undoMessage', { name, mrn }),
      confirmLabel: t('merge.undo'),
      isDestructive: true,
    });
    if (isConfirmed) await undoMerge.mutateAsync().then(() => showToast(t('merge.undone', { mrn })), showError);
  }

  return (
    <ListRow
      title={joinDetails(name, t('patient.mrn', { mrn }))}
      subtitle={joinDetails(
        t('merge.visitCount', { count: merge.visitCount }),
        merge.mergedByName,
        formatDate(merge.mergedAt),
      )}
      trailing={canUndo && <TextButton label={t('merge.undo')} disabled={undoMerge.isPending} onPress={confirmUndo} />}
    />
  );
}
