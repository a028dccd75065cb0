import { useNavigation } from '@react-navigation/native';
import PillIcon from 'lucide-react-native/icons/pill';
import PlusIcon from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat-2';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrescriptionDraft } from '../../hooks/queries/usePrescriptions';
import { useAccess } from '../../hooks/useAccess';
import { vibrateSuccess } from '../../lib/haptics';
import { showError, showToast } from '../../store/overlays';
import { listValidReadings } from '../../utils/chart';
import { formatDate, formatDecimal, formatIdentity, joinDetails } from '../../utils/format';
import {
  appendRepeatedLines,
  isInEffect,
  joinMedicineNames,
  listChartPrescriptions,
  listOpenWarnings,
} from '../../utils/prescription';
import { Button, IconButton } from '../Button';
import { SwitchRow } from '../form/fields';
import { Card, Row, Section, View } from '../layout';
import { Notice } from '../Notice';
import { OptionSheet } from '../OptionSheet';
import { Footer, ScrollContent } from '../Screen';
import { EmptyState } from '../states';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MedicinePicker } from './MedicinePicker';
import { MedicineSheet } from './MedicineSheet';
import { AllergyWarningNotice, MedicineLine, PrescriptionCard } from './PrescriptionCard';

const MAX_REPEAT_OPTION_COUNT = 10;

/**
 * The doctor's draft prescription for `record`, and the visit's earlier ones. It fills the space under a header.
 * `chart` and `record` come from `useVisitRecord`. The draft is saved on the server after each change.
 * `submitPlacement` is `footer`, `inline` for a screen with a footer of its own, or `none` if the caller submits.
 */
export function PrescriptionPanel({ chart, record, submitPlacement = 'footer' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPharmacy = useAccess().hasModule('pharmacy');
  const { draft, lines, save, submit } = usePrescriptionDraft(record);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { patientId, id: visitId } = record.visit;
  const earlierPrescriptions = record.prescriptions.filter(({ status }) => status !== 'draft');
  const patientLabel = joinDetails(chart.patient.name, formatIdentity(chart.patient), describeWeight(t, record));
  const repeatOptions = listRepeatOptions(chart);
  const isBusy = save.isPending || submit.isPending;

  const saveLines = (items) => save.mutateAsync({ items });
  const addLine = (line) => saveLines([...lines, line]);
  const changeLine = (changedIndex, changes) =>
    saveLines(lines.map((line, index) => (index === changedIndex ? { ...line, ...changes } : line)));

  const submitButton = draft && <SubmitDraftButton draft={draft} submit={submit} isSaving={save.isPending} />;
  const actions = (
    <View gap={8} alignSelf="stretch" marginTop={record.prescriptions.length === 0 ? 12 : 0}>
      <Button
        icon={PlusIcon}
        label={t('prescription.addMedicine')}
        variant={draft || earlierPrescriptions.length > 0 ? 'outline' : 'primary'}
        disabled={isBusy}
        onPress={() => setOpenSheet('add')}
      />
      {repeatOptions.length > 0 && (
        <Button
          icon={RepeatIcon}
          label={t('prescription.repeatEarlier')}
          variant="outline"
          disabled={isBusy}
          onPress={() => setOpenSheet('repeat')}
        />
      )}
    </View>
  );

  return (
    <View flex={1}>
      <ScrollContent>
        {chart.allergies.status === 'notAsked' && (
          <Notice
            tone="caution"
            message={t('prescription.allergiesNotAsked')}
            actionLabel={t('prescription.askNow')}
            onPress={() => navigation.navigate('Allergies', { patientId })}
          />
        )}
        {record.prescriptions.length === 0 ? (
          <EmptyState
            icon={PillIcon}
            title={t('prescription.emptyTitle')}
            message={t(hasPharmacy ? 'prescription.emptyMessage' : 'prescription.emptyWithoutPharmacy')}
          >
            {actions}
          </EmptyState>
        ) : (
          <Section
            title={t(draft?.replacesId ? 'prescription.revision' : 'prescription.new')}
            trailing={draft && t('prescription.notSubmitted')}
          >
            {draft?.items.map((line, index) => (
              <DraftLineCard
                key={index}
                line={line}
                allergies={chart.allergies}
                patientLabel={patientLabel}
                disabled={isBusy}
                onChange={(changes) => changeLine(index, changes)}
                onRemove={() => saveLines(lines.filter((other) => other !== lines[index])).catch(showError)}
              />
            ))}
            {actions}
            {submitPlacement === 'inline' && submitButton}
          </Section>
        )}
        {earlierPrescriptions.length > 0 && (
          <Section title={t('prescription.thisVisit')}>
            {earlierPrescriptions.map((prescription) => (
              <PrescriptionCard
                key={prescription.id}
                prescription={prescription}
                onPress={() =>
                  navigation.navigate('Prescription', { patientId, visitId, prescriptionId: prescription.id })
                }
              />
            ))}
          </Section>
        )}
      </ScrollContent>
      {submitButton && submitPlacement === 'footer' && <Footer>{submitButton}</Footer>}

      {openSheet === 'add' && hasPharmacy && (
        <MedicinePicker visitId={visitId} patientLabel={patientLabel} onAdd={addLine} onClose={closeSheet} />
      )}
      {openSheet === 'add' && !hasPharmacy && (
        <MedicineSheet
          line={{ name: '' }}
          subtitle={patientLabel}
          onSave={addLine}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'repeat' && (
        <OptionSheet
          title={t('prescription.repeatEarlier')}
          options={repeatOptions}
          onSelect={(id) =>
            saveLines(appendRepeatedLines(lines, repeatOptions.find(({ value }) => value === id).prescription)).catch(
              showError,
            )
          }
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

/** Returns the latest weight of the visit, by which a child's dose is set. */
function describeWeight(t, record) {
  const reading = listValidReadings(record).find(({ weightKg }) => weightKg);
  return (
    reading &&
    t('pharmacy.weight', { weight: formatDecimal(reading.weightKg), date: formatDate(reading.takenAt, 'd MMM') })
  );
}

/** Returns the latest prescription of each distinct set of medicines. */
function listRepeatOptions(chart) {
  const options = listChartPrescriptions(chart)
    .filter(isInEffect)
    .map((prescription) => ({
      prescription,
      value: prescription.id,
      label: joinMedicineNames(prescription),
      description: joinDetails(formatDate(prescription.writtenAt), prescription.prescriberName),
    }));
  return options
    .filter((option) => options.find(({ label }) => label === option.label) === option)
    .slice(0, MAX_REPEAT_OPTION_COUNT);
}

function DraftLineCard({ line, allergies, patientLabel, disabled, onChange, onRemove }) {
  const { t } = useTranslation();
  const hasPharmacy = useAccess().hasModule('pharmacy');
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const allergyIds = line.allergyWarnings.map(({ allergyId }) => allergyId);
  return (
    <Card>
      <Row gap={2} alignItems="flex-start">
        <Touchable flex={1} disabled={disabled} onPress={() => setIsEditing(true)}>
          <MedicineLine line={line} />
        </Touchable>
        <IconButton
          icon={Trash2Icon}
          color="$textSecondary"
          label={t('pharmacy.removeLine', { name: line.name })}
          marginRight={-12}
          disabled={disabled}
          onPress={onRemove}
        />
      </Row>
      {hasPharmacy && !line.itemId && <Text variant="caption">{t('prescription.freeTextHint')}</Text>}
      {line.allergyWarnings.map(({ allergyId, match, substance }) => (
        <AllergyWarningNotice key={allergyId} warning={{ allergyId, match, substance }} allergies={allergies} />
      ))}
      {allergyIds.length > 0 && (
        <SwitchRow
          label={t('prescription.acknowledge')}
          hint={t('prescription.acknowledgeHint')}
          value={listOpenWarnings([line]).length === 0}
          disabled={disabled}
          onChange={(isAcknowledged) =>
            onChange({ acknowledgedAllergyIds: isAcknowledged ? allergyIds : [] }).catch(showError)
          }
        />
      )}
      {isEditing && (
        <MedicineSheet
          line={line}
          subtitle={patientLabel}
          // An acknowledgement does not carry over to another medicine.
          onSave={(values) => onChange(values.name === line.name ? values : { ...values, acknowledgedAllergyIds: [] })}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

function SubmitDraftButton({ draft, submit, isSaving }) {
  const { t } = useTranslation();
  const isForPharmacy = useAccess().hasModule('pharmacy') && draft.items.some(({ itemId }) => itemId);
  const openWarningCount = listOpenWarnings(draft.items).length;
  async function submitDraft() {
    await submit.mutateAsync();
    vibrateSuccess();
    showToast(t(isForPharmacy ? 'prescription.sentToPharmacy' : 'prescription.issuedToast'));
  }
  return (
    <>
      {openWarningCount > 0 && (
        <Text variant="secondary" textAlign="center">
          {t('prescription.openWarnings', { count: openWarningCount })}
        </Text>
      )}
      <Button
        label={t(isForPharmacy ? 'prescription.submitToPharmacy' : 'prescription.issue')}
        disabled={openWarningCount > 0 || isSaving}
        isLoading={submit.isPending}
        onPress={() => submitDraft().catch(showError)}
      />
    </>
  );
}
