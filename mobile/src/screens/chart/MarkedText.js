import { Text } from '../../components';

/** Text whose marked `parts`, from utils/highlight.js, are bold on a tint. */
export function MarkedText({ parts, ...textProps }) {
  return (
    <Text {...textProps}>
      {parts.map(({ text, isMarked }, index) =>
        isMarked ? (
          <Text key={index} {...textProps} fontFamily="$semibold" color="$text" backgroundColor="$cautionBackground">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
