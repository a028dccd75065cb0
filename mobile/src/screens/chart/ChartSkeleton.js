import { useTranslation } from 'react-i18next';

import { Row, SkeletonBlock, View } from '../../components';

/** The shape of the Summary tab: the diagnosis, the six vital tiles and the results. */
export function ChartSkeleton() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('states.loading')} gap={8} padding="$screen">
      <SkeletonBlock width="40%" height={10} />
      <SkeletonBlock width="65%" height={18} marginTop={4} />
      <SkeletonBlock width="30%" height={10} marginTop={24} />
      {[0, 1].map((rowIndex) => (
        <Row key={rowIndex}>
          {[0, 1, 2].map((columnIndex) => (
            <SkeletonBlock key={columnIndex} flex={1} height={96} borderRadius={14} />
          ))}
        </Row>
      ))}
      <SkeletonBlock width="30%" height={10} marginTop={24} />
      <SkeletonBlock height={44} />
      <SkeletonBlock height={44} />
    </View>
  );
}
