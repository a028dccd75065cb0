import { Chip, ListRow, Text } from '../../components';

/** A diagnosis that no longer counts, struck through, with `label` saying why. */
export function WithdrawnRow({ icd10, text, label, trailing }) {
  return (
    <ListRow
      leading={<Chip tone="neutral" label={icd10} />}
      title={
        <Text color="$textSecondary" textDecorationLine="line-through">
          {text}
        </Text>
      }
      trailing={trailing}
    >
      <Text variant="secondaryStrong" color="$danger">
        {label}
      </Text>
    </ListRow>
  );
}
