import { useNavigation } from '@react-navigation/native';
import FileCheckIcon from 'lucide-react-native/icons/file-check';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { i18n } from '../../lib/i18n';
import { listAddenda, listWithdrawals } from '../../utils/chart';
import { formatRecentTime, joinDetails } from '../../utils/format';
import { listFilledSections } from '../../utils/note';
import { TimelineEntry } from '../chart/TimelineEntry';

function getExcerpt(record, note) {
  const fields = note.assessment || note.plan ? ['assessment', 'plan'] : listFilledSections(note);
  const withdrawals = listWithdrawals(record, note).map((diagnosis) => i18n.t('encounter.withdrawal', diagnosis));
  return [...withdrawals, ...fields.map((field) => note[field].trim())].filter(Boolean).join('\n');
}

/** A note in the timeline, with its addenda under it. A draft opens in the editor. */
export function NoteEntry({ record, note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDraft = note.status === 'draft';
  const params = { patientId: record.visit.patientId, visitId: record.visit.id, encounterId: note.id };
  const title = isDraft
    ? joinDetails(t('encounter.yourDraft'), note.isQueued && t('uploads.notSent'))
    : joinDetails(note.authorName, formatRecentTime(note.signedAt));

  return (
    <TimelineEntry
      icon={isDraft ? PencilLineIcon : FileCheckIcon}
      iconColor={isDraft ? '$caution' : undefined}
      title={title}
      detail={getExcerpt(record, note)}
      onPress={() => navigation.navigate(isDraft ? 'EncounterEditor' : 'Note', params)}
    >
      {listAddenda(record, note)
        .filter(({ status }) => status === 'signed')
        .map((addendum) => (
          <Text key={addendum.id} variant="secondary" numberOfLines={2}>
            <Text variant="secondaryStrong" color="$accent">
              {t('encounter.addendum')}
            </Text>{' '}
            {getExcerpt(record, addendum)}
          </Text>
        ))}
    </TimelineEntry>
  );
}
