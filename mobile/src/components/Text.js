import { styled, Text as TamaguiText } from '@tamagui/core';

export const Text = styled(TamaguiText, {
  name: 'Text',
  color: '$text',
  fontFamily: '$body',
  fontSize: 15,
  lineHeight: 21,
  textAlign: 'left',

  variants: {
    variant: {
      display: { fontFamily: '$serif', fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
      title: { fontFamily: '$serif', fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
      heading: { fontFamily: '$serif', fontSize: 21, lineHeight: 27 },
      figure: { fontFamily: '$serifMedium', fontSize: 24, lineHeight: 30 },
      rowTitle: { fontFamily: '$semibold', fontSize: 16, lineHeight: 22 },
      strong: { fontFamily: '$semibold' },
      secondary: { color: '$textSecondary', fontSize: 13, lineHeight: 18 },
      secondaryStrong: { fontFamily: '$semibold', fontSize: 13, lineHeight: 18 },
      caption: { color: '$textSecondary', fontSize: 12, lineHeight: 16 },
      label: {
        color: '$textMuted',
        fontFamily: '$semibold',
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1,
        textTransform: 'uppercase',
      },
    },
  },
});

/** A display heading that ends in one italic word: "Good evening, *Dewi*." It ignores the font scale, being large already. */
export function Greeting({ start, emphasis }) {
  return (
    <Text variant="display" role="heading" maxFontSizeMultiplier={1}>
      {start}
      {'\n'}
      <Text variant="display" fontFamily="$serifItalic" color="$accent">
        {emphasis}
      </Text>
      .
    </Text>
  );
}
