import { View } from './layout';
import { Text } from './Text';

/** The initials of the first two words of `name`, in a circle. */
export function Avatar({ name, size = 54 }) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return (
    <View
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$surface"
    >
      <Text variant="heading" fontSize={18} color="$textSecondary" maxFontSizeMultiplier={1.3}>
        {words.map((word) => [...word][0]?.toUpperCase()).join('')}
      </Text>
    </View>
  );
}
