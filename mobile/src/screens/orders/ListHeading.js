import { Text } from '../../components';

/** A section label that is an item of a virtualised list. */
export function ListHeading({ title }) {
  return (
    <Text variant="label" role="heading" paddingTop={18} paddingBottom={2}>
      {title}
    </Text>
  );
}
