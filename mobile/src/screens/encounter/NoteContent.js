import { useTranslation } from 'react-i18next';

import { Card, Chip, ListRow, Text, View } from '../../components';
import { listFilledSections } from '../../utils/note';

/** A note's text and codes, read-only. */
export function NoteContent({ note, backgroundColor = '$surface' }) {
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
      {note.diagnoses.map(({ icd10, text, primary }) => (
        <ListRow
          key={icd10}
          leading={<Chip label={icd10} />}
          title={text}
          trailing={primary && <Text variant="secondary">{t('encounter.primary')}</Text>}
        />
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
