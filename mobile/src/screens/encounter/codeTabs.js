import PlusIcon from 'lucide-react-native/icons/plus';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Icon, IconButton, ListRow, Row, Section, Text, TextButton, View } from '../../components';
import { listDiagnoses } from '../../utils/chart';
import { formatDate } from '../../utils/format';
import { CodePicker } from './CodePicker';
import { EditorSection } from './EditorSection';
import { useEncounterContext } from './EncounterContext';
import { WithdrawnRow } from './WithdrawnRow';

const MAX_CODE_COUNT = 30;
const MAX_SUGGESTION_COUNT = 8;

/** Keeps exactly one primary diagnosis: the one that is, or else the first. */
function ensurePrimary(diagnoses) {
  return diagnoses.some(({ primary }) => primary)
    ? diagnoses
    : diagnoses.map((diagnosis, index) => ({ ...diagnosis, primary: index === 0 }));
}

function CodeRow({ code, text, onRemove, children }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={text}
      leading={<Chip label={code} />}
      trailing={
        <IconButton
          icon={XIcon}
          color="$textSecondary"
          label={`${t('common.remove')} ${code}`}
          marginRight={-10}
          onPress={onRemove}
        />
      }
      paddingVertical={8}
    >
      {children}
    </ListRow>
  );
}

function AddCodeButton({ label, system, selectedCodes, onAdd }) {
  const { chart } = useEncounterContext();
  const [isPicking, setIsPicking] = useState(false);
  function selectCode(entry) {
    if (!selectedCodes.includes(entry.code)) onAdd(entry);
  }
  return (
    <>
      {selectedCodes.length < MAX_CODE_COUNT && (
        <Button variant="outline" icon={PlusIcon} label={label} onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <CodePicker
          system={system}
          subtitle={chart.patient.name}
          selectedCodes={selectedCodes}
          onSelect={selectCode}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** The visit's signed diagnoses. Each one stands unless this note withdraws it. */
function SignedDiagnoses({ diagnoses, withdrawnCodes, onAdd, onWithdraw, onKeep }) {
  const { t } = useTranslation();
  if (diagnoses.length === 0) return null;
  return (
    <View marginTop={10}>
      <Section title={t('encounter.signedDiagnoses')} gap={0}>
        {diagnoses.map(({ icd10, text }) =>
          withdrawnCodes.includes(icd10) ? (
            <WithdrawnRow
              key={icd10}
              icd10={icd10}
              text={text}
              label={t('encounter.withdrawnAtSigning')}
              trailing={<TextButton label={t('encounter.keep')} onPress={() => onKeep(icd10)} />}
            />
          ) : (
            <ListRow
              key={icd10}
              title={text}
              leading={<Chip tone="neutral" label={icd10} />}
              paddingVertical={8}
              trailing={
                <Row>
                  <TextButton label={t('encounter.withdraw')} color="$danger" onPress={() => onWithdraw(icd10)} />
                  <IconButton
                    icon={PlusIcon}
                    label={t('encounter.addToNote', { text })}
                    marginLeft={6}
                    marginRight={-12}
                    onPress={() => onAdd({ code: icd10, text })}
                  />
                </Row>
              }
            />
          ),
        )}
      </Section>
    </View>
  );
}

export function DiagnosisTab() {
  const { t } = useTranslation();
  const { form, chart, record } = useEncounterContext();
  const { value: diagnoses, onChange } = useController({ control: form.control, name: 'diagnoses' }).field;
  const { value: withdrawnCodes, onChange: setWithdrawnCodes } = useController({
    control: form.control,
    name: 'withdrawnIcd10Codes',
  }).field;
  const selectedCodes = diagnoses.map(({ icd10 }) => icd10);
  const signedDiagnoses = listDiagnoses(record).filter(({ icd10 }) => !selectedCodes.includes(icd10));
  const shownCodes = [...selectedCodes, ...signedDiagnoses.map(({ icd10 }) => icd10)];
  const suggestions = chart.pastDiagnoses
    .filter(({ icd10 }) => !shownCodes.includes(icd10))
    .slice(0, MAX_SUGGESTION_COUNT);

  const keepDiagnosis = (code) => setWithdrawnCodes(withdrawnCodes.filter((other) => other !== code));
  function addDiagnosis({ code, text }) {
    keepDiagnosis(code);
    onChange(ensurePrimary([...diagnoses, { icd10: code, text, primary: false }]));
  }
  const removeDiagnosis = (code) => onChange(ensurePrimary(diagnoses.filter(({ icd10 }) => icd10 !== code)));
  const setPrimary = (code) =>
    onChange(diagnoses.map((diagnosis) => ({ ...diagnosis, primary: diagnosis.icd10 === code })));

  return (
    <EditorSection title={t('encounter.tabs.diagnosis')}>
      <View>
        {diagnoses.length === 0 && <Text color="$textSecondary">{t('encounter.noDiagnoses')}</Text>}
        {diagnoses.map(({ icd10, text, primary }) => (
          <CodeRow key={icd10} code={icd10} text={text} onRemove={() => removeDiagnosis(icd10)}>
            {primary ? (
              <Text variant="secondary">{t('encounter.primary')}</Text>
            ) : (
              <TextButton
                label={t('encounter.makePrimary')}
                color="$accent"
                alignSelf="flex-start"
                onPress={() => setPrimary(icd10)}
              />
            )}
          </CodeRow>
        ))}
      </View>
      <AddCodeButton
        label={t('encounter.addDiagnosis')}
        system="icd10"
        selectedCodes={selectedCodes}
        onAdd={addDiagnosis}
      />
      <SignedDiagnoses
        diagnoses={signedDiagnoses}
        withdrawnCodes={withdrawnCodes}
        onAdd={addDiagnosis}
        onWithdraw={(code) => setWithdrawnCodes([...withdrawnCodes, code])}
        onKeep={keepDiagnosis}
      />
      {suggestions.length > 0 && diagnoses.length < MAX_CODE_COUNT && (
        <View marginTop={10}>
          <Section title={t('encounter.carryForward')} gap={0}>
            {suggestions.map(({ icd10, text, lastRecordedAt }) => (
              <ListRow
                key={icd10}
                title={text}
                subtitle={formatDate(lastRecordedAt)}
                leading={<Chip tone="neutral" label={icd10} />}
                trailing={<Icon icon={PlusIcon} />}
                onPress={() => addDiagnosis({ code: icd10, text })}
              />
            ))}
          </Section>
        </View>
      )}
    </EditorSection>
  );
}

export function ProceduresTab() {
  const { t } = useTranslation();
  const { form } = useEncounterContext();
  const { value: procedures, onChange } = useController({ control: form.control, name: 'procedures' }).field;
  return (
    <EditorSection title={t('encounter.tabs.procedures')}>
      <View>
        {procedures.length === 0 && <Text color="$textSecondary">{t('encounter.noProcedures')}</Text>}
        {procedures.map((procedure) => (
          <CodeRow
            key={procedure.icd9cm}
            code={procedure.icd9cm}
            text={procedure.text}
            onRemove={() => onChange(procedures.filter((other) => other !== procedure))}
          />
        ))}
      </View>
      <AddCodeButton
        label={t('encounter.addProcedure')}
        system="icd9cm"
        selectedCodes={procedures.map(({ icd9cm }) => icd9cm)}
        onAdd={({ code, text }) => onChange([...procedures, { icd9cm: code, text }])}
      />
    </EditorSection>
  );
}
