import CloudCheckIcon from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, isConnectionError } from '../../api/ApiError';
import {
  Button,
  Card,
  Chip,
  EmptyState,
  Footer,
  Header,
  List,
  Notice,
  requestConfirmation,
  Row,
  ScoreBadge,
  Screen,
  showError,
  Text,
  TextButton,
  View,
} from '../../components';
import { discardEntry, retryEntry, uploadEntries, useOwnEntries, useUploadStore } from '../../offline/uploads';
import { formatRecentTime, joinDetails } from '../../utils/format';
import { describeValues } from '../../utils/vitalsText';
import { OtherAuthorsNotices } from './UploadNotices';

export function PendingUploadsScreen({ navigation }) {
  const { t } = useTranslation();
  const entries = useOwnEntries();
  const unreadableCount = useUploadStore((state) => state.unreadableCount);
  const [isUploading, setIsUploading] = useState(false);

  async function uploadNow() {
    setIsUploading(true);
    await uploadEntries();
    setIsUploading(false);
  }

  function openEntry({ id, kind, patient, payload }) {
    const params = { patientId: patient.id, visitId: payload.visitId };
    if (kind === 'vitals') navigation.navigate('RecordVitals', { ...params, rejectedEntryId: id });
    else navigation.navigate('EncounterEditor', { ...params, encounterId: id });
  }

  return (
    <Screen>
      <Header title={t('uploads.title')} subtitle={t('uploads.subtitle')} />
      <List
        items={entries}
        header={
          <View gap={8} paddingTop={12}>
            <OtherAuthorsNotices />
            {unreadableCount > 0 && (
              <Notice tone="danger" message={t('uploads.unreadable', { count: unreadableCount })} />
            )}
          </View>
        }
        renderItem={(entry) => <EntryCard entry={entry} onOpen={() => openEntry(entry)} />}
        empty={<EmptyState icon={CloudCheckIcon} title={t('uploads.emptyTitle')} message={t('uploads.emptyMessage')} />}
      />
      {entries.some((entry) => !entry.rejection) && (
        <Footer>
          <Button label={t('uploads.sendNow')} isLoading={isUploading} onPress={uploadNow} />
        </Footer>
      )}
    </Screen>
  );
}

function getWaitCause(lastError) {
  if (!lastError) return 'sending';
  return isConnectionError(lastError) ? lastError.code : 'serverError';
}

function EntryCard({ entry, onOpen }) {
  const { t } = useTranslation();
  const lastError = useUploadStore((state) => state.lastError);
  const { kind, patient, preview, rejection } = entry;

  async function requestDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('uploads.discardTitle'),
      message: t('uploads.discardMessage', { name: patient.name }),
      confirmLabel: t('form.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardEntry(entry.id).catch(showError);
  }

  return (
    <Card marginTop={8}>
      <Row gap={12} alignItems="flex-start">
        {kind === 'vitals' && <ScoreBadge reading={preview} />}
        <View flex={1} gap={2}>
          <Text variant="rowTitle">{patient.name}</Text>
          <Row flexWrap="wrap" justifyContent="space-between" rowGap={4}>
            <Text variant="secondary">
              {joinDetails(t(`uploads.kinds.${kind}`), formatRecentTime(preview?.takenAt ?? entry.queuedAt))}
            </Text>
            <Chip
              tone={rejection ? 'danger' : 'caution'}
              label={t(rejection ? 'uploads.notAccepted' : 'uploads.notSent')}
            />
          </Row>
        </View>
      </Row>
      {kind === 'vitals' && <Text variant="secondary">{describeValues(preview)}</Text>}
      {preview?.alertReason && <Notice tone="danger" message={t('uploads.nobodyAlerted')} />}
      <Text variant="secondary" fontFamily="$medium" color={rejection ? '$danger' : '$text'}>
        {rejection ? describeError(rejection) : t(`uploads.causes.${getWaitCause(lastError)}`)}
      </Text>
      {rejection && (
        <Row gap={28} paddingTop={6} paddingBottom={2} flexWrap="wrap">
          {kind !== 'chartOpen' && <TextButton label={t('uploads.correct')} onPress={onOpen} />}
          <TextButton label={t('common.retry')} onPress={() => retryEntry(entry.id).catch(showError)} />
          <TextButton label={t('form.discard')} color="$danger" onPress={requestDiscard} />
        </Row>
      )}
    </Card>
  );
}
