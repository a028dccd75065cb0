import { createFont, createTamagui, createTokens, useThemeName } from '@tamagui/core';

import { fontFamilies } from './fonts';

export const palettes = {
  light: {
    background: '#F5F2EC',
    surface: '#FCFAF5',
    border: '#DDD6C6',
    borderStrong: '#8A8370',
    text: '#11161B',
    textSecondary: '#55555E',
    textMuted: '#6C675C',
    accent: '#B4432A',
    onAccent: '#FFFFFF',
    success: '#37684E',
    successBackground: '#DFEADF',
    caution: '#835B10',
    cautionBackground: '#F6E7C3',
    warning: '#8F4410',
    warningBackground: '#F9DCC0',
    danger: '#A31D2B',
    dangerBackground: '#F8DCDA',
    critical: '#A31D2B',
    onCritical: '#FFFFFF',
    info: '#4A5577',
    infoBackground: '#E2E4EE',
    scrim: 'rgba(17, 22, 27, 0.45)',
  },
  dark: {
    background: '#0F1419',
    surface: '#181E25',
    border: '#2B333D',
    borderStrong: '#66707C',
    text: '#EDE7D9',
    textSecondary: '#B3AE9F',
    textMuted: '#928E84',
    accent: '#E5795F',
    onAccent: '#0F1419',
    success: '#86B596',
    successBackground: '#1B2B24',
    caution: '#DDB05E',
    cautionBackground: '#33301A',
    warning: '#F2A366',
    warningBackground: '#4A2A12',
    danger: '#FF8A8F',
    dangerBackground: '#501820',
    critical: '#BE2637',
    onCritical: '#FFFFFF',
    info: '#A3ABCB',
    infoBackground: '#232839',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
};

/** The text and fill colours of chips, badges and notices. */
export const tones = {
  neutral: { color: '$textSecondary', backgroundColor: '$border' },
  info: { color: '$info', backgroundColor: '$infoBackground' },
  success: { color: '$success', backgroundColor: '$successBackground' },
  caution: { color: '$caution', backgroundColor: '$cautionBackground' },
  warning: { color: '$warning', backgroundColor: '$warningBackground' },
  danger: { color: '$danger', backgroundColor: '$dangerBackground' },
  critical: { color: '$onCritical', backgroundColor: '$critical' },
};

export const SCREEN_PADDING = 20;
const MIN_TARGET_SIZE = 44;

export const tamaguiConfig = createTamagui({
  themes: palettes,
  tokens: createTokens({
    space: { true: 16, screen: SCREEN_PADDING },
    size: { true: MIN_TARGET_SIZE, target: MIN_TARGET_SIZE },
    radius: { true: 12, control: 12, card: 14, sheet: 24, pill: 999 },
    zIndex: { true: 0 },
  }),
  fonts: Object.fromEntries(
    Object.entries(fontFamilies).map(([name, family]) => [name, createFont({ family, size: { true: 15 } })]),
  ),
  settings: { styleCompat: 'react-native', defaultPosition: 'relative', defaultFont: 'body' },
});

/** Returns the current palette, for SVG and native components, which do not resolve `$tokens`. */
export function usePalette() {
  return palettes[useThemeName()];
}

/** Returns the value of a colour token such as `$danger`. */
export function resolveColor(palette, token) {
  return palette[token.slice(1)];
}
