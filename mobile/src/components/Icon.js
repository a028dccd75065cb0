import Svg, { Path } from 'react-native-svg';

import { resolveColor, usePalette } from '../constants/theme';

/** Draws a Lucide icon, imported as `lucide-react-native/icons/<name>`, in a theme colour. */
export function Icon({ icon: Glyph, size = 20, color = '$text' }) {
  return (
    <Glyph
      size={size}
      color={resolveColor(usePalette(), color)}
      strokeWidth={1.75}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
}

/** Selasar's mark: two nested arches. */
export function BrandMark({ size = 34 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Path
        d="M1 30h30M4 30V14a12 12 0 0 1 24 0v16M11 30V16a5 5 0 0 1 10 0v14"
        fill="none"
        stroke={usePalette().accent}
        strokeWidth={1.75}
        strokeLinecap="round"
      />
    </Svg>
  );
}
