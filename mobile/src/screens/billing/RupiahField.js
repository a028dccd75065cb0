import { Text, TextField } from '../../components';

/** A TextField for an amount in whole rupiah. */
export function RupiahField(fieldProps) {
  return (
    <TextField inputMode="numeric" maxLength={20} leading={<Text color="$textSecondary">Rp</Text>} {...fieldProps} />
  );
}
