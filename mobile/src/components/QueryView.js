import { FlashList } from '@shopify/flash-list';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { SCREEN_PADDING, usePalette } from '../constants/theme';
import { useNow } from '../hooks/useNow';
import { useIsOffline } from '../store/connection';
import { formatElapsed } from '../utils/format';
import { MINUTE_MS } from '../utils/time';
import { View } from './layout';
import { Notice } from './Notice';
import { useBottomInset, useRefreshControl } from './Screen';
import { ErrorState, SkeletonRows } from './states';

const STALE_AFTER_MS = 2 * MINUTE_MS;

/** States the age of a query's data while offline, after a failed refresh, and while old data is being refreshed. */
export function StaleDataNotice({ query }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const now = useNow();
  const isRefreshingOldData = query.isFetching && now - query.dataUpdatedAt > STALE_AFTER_MS;
  if (!query.dataUpdatedAt || !(isOffline || query.isError || isRefreshingOldData)) return null;

  const cause = isOffline ? 'offline' : query.isError ? 'failed' : 'refreshing';
  return (
    <View paddingHorizontal="$screen" paddingTop={8}>
      <Notice
        icon={isOffline ? WifiOffIcon : undefined}
        message={t(`states.stale.${cause}`, { age: formatElapsed(query.dataUpdatedAt, now) })}
      />
    </View>
  );
}

/** Renders `children(data)`, or the loading or error state. A failed refresh keeps the data, unless access was refused. */
export function QueryView({ query, skeleton = <SkeletonRows />, children }) {
  if (query.error && (query.data === undefined || query.error.status === 403)) {
    return <List items={[]} empty={<ErrorState error={query.error} onRetry={query.refetch} />} />;
  }
  if (query.data === undefined) return <View flex={1}>{skeleton}</View>;
  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.data)}
    </>
  );
}

const getItemId = (item) => item.id;

/** A padded, virtualised list that refreshes `query` on a pull, and loads its next page at the end. */
export function List({ query, items, renderItem, keyExtractor = getItemId, header, empty, ...listProps }) {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query?.refetch);
  if (items.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_PADDING }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {header}
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyExtractor}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 + bottomInset }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => query?.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={header}
      ListFooterComponent={
        query?.isFetchingNextPage ? <ActivityIndicator color={palette.textMuted} style={{ padding: 16 }} /> : null
      }
      {...listProps}
    />
  );
}

/** A List of a query whose `data` is an array, with every state. */
export function QueryList({ query, ...listProps }) {
  return <QueryView query={query}>{(items) => <List query={query} items={items} {...listProps} />}</QueryView>;
}
