import { useNavigation } from '@react-navigation/native';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { isOwnEntry, useOwnEntries, useUploadStore } from '../../offline/uploads';
import { useSession } from '../../store/session';

/** Links to Pending uploads while the user has readings or drafts on the phone, of `patientId` if it is given. */
export function PendingUploadsNotice({ patientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useOwnEntries(
    (entry) => entry.kind !== 'chartOpen' && (!patientId || entry.patient.id === patientId),
  );
  const rejectedCount = entries.filter((entry) => entry.rejection).length;
  if (entries.length === 0) return null;
  return (
    <Notice
      tone={rejectedCount > 0 ? 'danger' : 'caution'}
      icon={CloudUploadIcon}
      message={
        rejectedCount > 0
          ? t('uploads.rejected', { count: rejectedCount })
          : t('uploads.waiting', { count: entries.length })
      }
      actionLabel={t('common.view')}
      onPress={() => navigation.navigate('PendingUploads')}
    />
  );
}

/** Says how many entries wait for another author or facility, and whose they are, without any patient's data. */
export function OtherAuthorsNotices() {
  const { t } = useTranslation();
  const session = useSession();
  const authorNames = useUploadStore((state) => state.entries)
    .filter((entry) => entry.kind !== 'chartOpen' && !isOwnEntry(entry, session))
    .map((entry) => entry.author.name);
  return [...new Set(authorNames)].map((name) => (
    <Notice
      key={name}
      tone="caution"
      icon={CloudUploadIcon}
      message={t('uploads.waitingForAuthor', { name, count: authorNames.filter((other) => other === name).length })}
    />
  ));
}
