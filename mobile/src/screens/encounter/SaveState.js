import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { describeError } from '../../api/ApiError';
import { Notice, showError, Text } from '../../components';
import { useUploadStore } from '../../offline/uploads';
import { formatRecentTime } from '../../utils/format';

const RECOVERY_LABEL_KEYS = {
  encounterSigned: 'encounter.keepAsAddendum',
  encounterChanged: 'encounter.keepAsNewNote',
};

function useQueuedEntry(writer) {
  const encounterId = useStore(writer.store, (state) => state.encounterId);
  return useUploadStore(({ entries }) => entries.find(({ id }) => id === encounterId));
}

/** Says where the draft's latest text is: being saved, on the phone only, or on the server. */
export function SaveState({ writer }) {
  const { t } = useTranslation();
  const { savedAt, hasUnsavedChanges, storageError } = useStore(writer.store);
  const entry = useQueuedEntry(writer);
  const hasUploadFailed = useUploadStore((state) => Boolean(state.lastError));

  function describeState() {
    if (storageError) return t('encounter.notSaved');
    if (entry && (entry.rejection || hasUploadFailed)) return t('encounter.savedOnPhone');
    if (hasUnsavedChanges || entry) return t('encounter.saving');
    return savedAt ? t('encounter.savedAt', { time: formatRecentTime(savedAt) }) : t('encounter.savesItself');
  }
  return (
    <Text variant="secondary" color={storageError ? '$danger' : '$textSecondary'}>
      {describeState()}
    </Text>
  );
}

/** Shows why the draft could not be stored or was rejected, with the action that keeps its text. */
export function SaveProblem({ writer }) {
  const { t } = useTranslation();
  const storageError = useStore(writer.store, (state) => state.storageError);
  const rejection = useQueuedEntry(writer)?.rejection;
  if (storageError)
    return (
      <Notice
        tone="danger"
        message={describeError(storageError)}
        actionLabel={t('common.retry')}
        onPress={writer.saveNow}
      />
    );
  if (!rejection) return null;

  const labelKey = RECOVERY_LABEL_KEYS[rejection.code];
  return (
    <Notice
      tone="danger"
      message={describeError(rejection)}
      {...(labelKey && { actionLabel: t(labelKey), onPress: () => writer.moveToNewDraft().catch(showError) })}
    />
  );
}
