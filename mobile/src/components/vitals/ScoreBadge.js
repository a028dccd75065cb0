import { useTranslation } from 'react-i18next';

import { tones } from '../../constants/theme';
import { BAND_TONES } from '../../constants/vitals';
import { describeScore, formatScore } from '../../utils/vitalsText';
import { View } from '../layout';
import { Text } from '../Text';

const outlineStyle = { borderWidth: 1, borderStyle: 'dashed', borderColor: '$borderStrong' };

/** Returns the tone of a reading's score. A score that is absent, incomplete or out of date is never green. */
function getScoreTone(reading, isOverdue) {
  if (reading?.alertReason) return 'critical';
  return isOverdue && reading?.ewsBand === 'low' ? undefined : BAND_TONES[reading?.ewsBand];
}

function getCaptionKey(reading, isOverdue) {
  if (reading.alertReason && reading.ewsBand !== 'high') return 'alert';
  if (isOverdue && reading.ewsBand === 'low') return 'old';
  return reading.ewsBand ?? reading.unscoredReason ?? 'partial';
}

/** The warning score with its band's word. `isCompact` shows the number alone. */
export function ScoreBadge({ reading, isOverdue, isCompact }) {
  const { t } = useTranslation();
  const tone = getScoreTone(reading, isOverdue);
  const { color, backgroundColor } = tones[tone] ?? { color: '$textSecondary' };
  return (
    <View
      accessible
      role="img"
      aria-label={describeScore(reading)}
      alignItems="center"
      justifyContent="center"
      minWidth={isCompact ? 32 : 54}
      minHeight={isCompact ? 28 : 54}
      paddingHorizontal={4}
      paddingVertical={isCompact ? 0 : 4}
      borderRadius={isCompact ? 9 : 13}
      backgroundColor={backgroundColor}
      {...(!tone && outlineStyle)}
    >
      <Text
        variant="figure"
        color={color}
        {...(isCompact ? { fontSize: 16, lineHeight: 22, maxFontSizeMultiplier: 1.3 } : { lineHeight: 27 })}
      >
        {formatScore(reading)}
      </Text>
      {reading && !isCompact && (
        <Text variant="caption" fontFamily="$semibold" color={color} lineHeight={15}>
          {t(`vitals.badge.${getCaptionKey(reading, isOverdue)}`)}
        </Text>
      )}
    </View>
  );
}
