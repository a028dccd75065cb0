import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChoicePills, FieldMessage, Input, Row, Sheet, Text, View } from '../../components';
import { useSoapDraft } from '../../hooks/queries/useAi';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { getDefaultMergeMode, MERGE_MODES, mergeText } from '../../utils/aiDraft';
import { markNumbers } from '../../utils/highlight';
import { MAX_NOTE_FIELD_LENGTH, NOTE_FIELDS, SOAP_FIELDS } from '../../utils/note';
import { AiFailure, AiProgress, NumbersNotice } from './aiStates';

const INPUT_FIELDS = [...NOTE_FIELDS, 'dictation', 'diagnoses', 'procedures'];

/** Requests a draft of `note` on mount. Only "Accept into note" calls `onAccept`, with the fields to set. */
export function AiDraftSheet({ patient, visitId, note, onAccept, onClose }) {
  const { t } = useTranslation();
  const query = useSoapDraft({ visitId, ...Object.fromEntries(INPUT_FIELDS.map((field) => [field, note[field]])) });
  const [editedTexts, setEditedTexts] = useState({});
  const [chosenModes, setChosenModes] = useState({});

  if (!query.data) {
    const hasFailed = query.isError && !query.isFetching;
    return (
      <Sheet
        icon={SparklesIcon}
        title={t('ai.draft')}
        subtitle={patient.name}
        onClose={onClose}
        footer={
          hasFailed ? (
            <Row alignItems="stretch">
              <Button variant="outline" label={t('common.retry')} onPress={() => query.refetch()} />
              <Button flex={1} label={t('ai.writeManually')} onPress={onClose} />
            </Row>
          ) : (
            <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
          )
        }
      >
        {hasFailed ? (
          <AiFailure error={query.error}>
            <Text color="$textSecondary">{t('ai.dictationKept')}</Text>
          </AiFailure>
        ) : (
          <AiProgress message={t('ai.drafting')} paragraphCount={4} />
        )}
      </Sheet>
    );
  }

  const sections = SOAP_FIELDS.map((field) => {
    const [typedText, draftText] = [note[field], editedTexts[field] ?? query.data[field]];
    const mode = chosenModes[field] ?? getDefaultMergeMode(typedText, draftText);
    const mergedText = mergeText(typedText, draftText, mode);
    return { field, typedText, draftText, mode, mergedText, isTooLong: mergedText.length > MAX_NOTE_FIELD_LENGTH };
  });
  const changedSections = sections.filter(({ typedText, mergedText }) => mergedText !== typedText);

  function acceptDraft() {
    const texts = Object.fromEntries(changedSections.map(({ field, mergedText }) => [field, mergedText]));
    if (changedSections.length > 0) onAccept({ ...texts, aiAssisted: true });
    onClose();
  }

  async function requestClose() {
    if (Object.keys(editedTexts).length === 0 || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      icon={SparklesIcon}
      title={t('ai.draft')}
      subtitle={patient.name}
      gap={12}
      onClose={requestClose}
      footer={
        <Row alignItems="stretch">
          <Button variant="outline" label={t('form.discard')} onPress={requestClose} />
          <Button
            flex={1}
            label={t('ai.accept')}
            disabled={sections.some(({ isTooLong }) => isTooLong)}
            onPress={acceptDraft}
          />
        </Row>
      }
    >
      <View gap={6} alignItems="flex-start">
        <Chip tone="caution" label={t('ai.notInNote')} />
        <Text variant="secondary">{t('ai.draftHint')}</Text>
      </View>
      {sections.map((section) => (
        <DraftSection
          key={section.field}
          section={section}
          numbersToCheck={query.data.numbersToCheck}
          onChangeText={(text) => setEditedTexts({ ...editedTexts, [section.field]: text })}
          onChangeMode={(mode) => setChosenModes({ ...chosenModes, [section.field]: mode })}
        />
      ))}
    </Sheet>
  );
}

function DraftSection({ section, numbersToCheck, onChangeText, onChangeMode }) {
  const { t } = useTranslation();
  const { field, typedText, draftText, mode, isTooLong } = section;
  const label = t(`encounter.fields.${field}`);
  return (
    <View gap={6}>
      <Text variant="label">{label}</Text>
      <Input
        multiline
        label={t('ai.draftField', { field: label })}
        placeholder={t('ai.nothingDrafted')}
        value={draftText}
        hasError={isTooLong}
        scrollEnabled={false}
        style={{ minHeight: 48 }}
        onChangeText={onChangeText}
      />
      <FieldMessage error={isTooLong && t('fieldErrors.maxLength', { maxLength: MAX_NOTE_FIELD_LENGTH })} />
      <NumbersNotice parts={markNumbers(draftText, numbersToCheck)} />
      {typedText.trim() !== '' && draftText.trim() !== '' && (
        <View gap={8} marginTop={2} paddingLeft={12} borderLeftWidth={2} borderColor="$border">
          <Text variant="secondary">
            <Text variant="secondaryStrong">{t('ai.alreadyTyped')}</Text> {typedText.trim()}
          </Text>
          <Row role="radiogroup" aria-label={label} flexWrap="wrap" gap={6}>
            <ChoicePills
              options={MERGE_MODES.map((value) => ({ value, label: t(`ai.mergeModes.${value}`) }))}
              value={mode}
              onChange={onChangeMode}
            />
          </Row>
        </View>
      )}
    </View>
  );
}
