import { useTranslation } from 'react-i18next';

import { Card, Chip, ListRow, Text, View } from '../../components';
import { listWithdrawals } from '../../utils/chart';
import { listFilledSections } from '../../utils/note';
import { WithdrawnRow } from './WithdrawnRow';

/** A note's text and codes, read-only. `record` is its visit's, and names the diagnoses that the note withdraws. */
export function NoteContent({ record, note, backgroundColor = '$surface' }) {
  const { t } = useTranslation();
  const fields = listFilledSections(note);
  return (
    <View>
      {fields.length > 0 && (
        <Card padding={16} gap={14} backgroundColor={backgroundColor}>
          {fields.map((field) => (
            <View key={field} gap={2}>
              <Text variant="label">{t(`encounter.fields.${field}`)}</Text>
              <Text>{note[field].trim()}</Text>
            </View>
          ))}
        </Card>
      )}
      {note.diagnoses.map(({ icd10, text, primary, withdrawn }) =>
        withdrawn ? (
          <WithdrawnRow key={icd10} icd10={icd10} text={text} label={t('encounter.withdrawnLater')} />
        ) : (
          <ListRow
            key={icd10}
            leading={<Chip label={icd10} />}
            title={text}
            trailing={primary && <Text variant="secondary">{t('encounter.primary')}</Text>}
          />
        ),
      )}
      {listWithdrawals(record, note).map(({ icd10, text }) => (
        <WithdrawnRow key={icd10} icd10={icd10} text={text} label={t('encounter.withdrawnHere')} />
      ))}
      {note.procedures.map(({ icd9cm, text }, index) => (
        <ListRow
          key={index}
          leading={<Chip label={icd9cm} />}
          title={text}
          trailing={<Text variant="secondary">{t('encounter.procedure')}</Text>}
        />
      ))}
    </View>
  );
}
