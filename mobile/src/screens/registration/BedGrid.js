import { useTranslation } from 'react-i18next';

import { Row, Text, Touchable, View } from '../../components';
import { i18n } from '../../lib/i18n';

const BED_STYLES = {
  free: { nameColor: '$text', statusColor: '$success', backgroundColor: '$surface', borderColor: '$borderStrong' },
  current: { nameColor: '$text', statusColor: '$info', backgroundColor: '$surface', borderColor: '$borderStrong' },
  occupied: {
    nameColor: '$info',
    statusColor: '$info',
    backgroundColor: '$infoBackground',
    borderColor: '$infoBackground',
  },
  inactive: { nameColor: '$textMuted', statusColor: '$textMuted', borderColor: '$borderStrong', borderStyle: 'dashed' },
  selected: { nameColor: '$background', statusColor: '$background', backgroundColor: '$text', borderColor: '$text' },
};

/** `11 of 24 free` */
export function describeFreeBeds(beds) {
  const activeBeds = beds.filter(({ active }) => active);
  const freeCount = activeBeds.filter(({ occupied }) => !occupied).length;
  return i18n.t('registration.freeBeds', { freeCount, bedCount: activeBeds.length });
}

function getBedStatus(bed, currentBedId) {
  if (bed.id === currentBedId) return 'current';
  if (!bed.active) return 'inactive';
  return bed.occupied ? 'occupied' : 'free';
}

/** With `isPicker`, the beds are radio buttons, and only a free bed or the patient's `currentBedId` can be pressed. */
export function BedGrid({ beds, isPicker, selectedBedId, currentBedId, onPress }) {
  const { t } = useTranslation();
  return (
    <Row role={isPicker ? 'radiogroup' : undefined} flexWrap="wrap" alignItems="stretch" gap={0} margin={-3}>
      {beds.map((bed) => {
        const status = getBedStatus(bed, currentBedId);
        const isSelected = bed.id === selectedBedId;
        const { nameColor, statusColor, ...tileStyle } = BED_STYLES[isSelected ? 'selected' : status];
        const statusLabel = t(`registration.bedStatus.${status}`);
        return (
          <View key={bed.id} width="25%" padding={3}>
            <Touchable
              role={isPicker ? 'radio' : 'button'}
              label={`${bed.name}, ${statusLabel}`}
              isSelected={isPicker ? isSelected : undefined}
              disabled={isPicker && status === 'occupied'}
              flex={1}
              alignItems="center"
              justifyContent="center"
              minHeight={56}
              padding={3}
              borderWidth={1}
              borderRadius="$control"
              {...tileStyle}
              onPress={() => onPress(bed)}
            >
              <Text fontFamily="$serifMedium" fontSize={17} color={nameColor} textAlign="center" numberOfLines={2}>
                {bed.name}
              </Text>
              <Text variant="caption" color={statusColor} textAlign="center">
                {statusLabel}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}
