import ArrowRightLeftIcon from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';

import { formatLocation, formatRecentTime, joinDetails } from '../../utils/format';
import { TimelineEntry } from '../chart/TimelineEntry';

/** The moves of a visit, on the chart's timeline. */
export function MoveEntries({ record }) {
  const { t } = useTranslation();
  return (record.moves ?? []).map(({ id, from, to, movedAt, movedByName }) => {
    const hasNewLocation = formatLocation(from) !== formatLocation(to);
    const doctorChange =
      from.doctorName !== to.doctorName && t('move.doctorChanged', { name: to.doctorName ?? t('chart.noDoctor') });
    return (
      <TimelineEntry
        key={id}
        icon={ArrowRightLeftIcon}
        title={hasNewLocation ? t('move.entry', { from: formatLocation(from), to: formatLocation(to) }) : doctorChange}
        detail={joinDetails(formatRecentTime(movedAt), movedByName, hasNewLocation && doctorChange)}
      />
    );
  });
}
