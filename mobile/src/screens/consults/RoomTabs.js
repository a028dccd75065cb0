import { useTranslation } from 'react-i18next';

import { Pill, PillRow, Row, View } from '../../components';

/** The bar under a room's header: a pill for each of `tabs`, then `children`. */
export function RoomTabs({ tabs, selectedTab, unreadCount = 0, onSelect, children }) {
  const { t } = useTranslation();
  return (
    <Row gap={0} paddingHorizontal="$screen" paddingVertical={5} borderBottomWidth={1} borderColor="$border">
      <View flex={1} role="tablist" marginRight={children ? 24 : 0}>
        <PillRow>
          {tabs.map((tab) => (
            <Pill
              key={tab}
              role="tab"
              label={
                tab === 'chat' && unreadCount > 0
                  ? t('consults.tabs.unreadChat', { count: unreadCount })
                  : t(`consults.tabs.${tab}`)
              }
              isSelected={tab === selectedTab}
              {...(tab === 'chat' && unreadCount > 0 && { borderColor: '$accent' })}
              onPress={() => onSelect(tab)}
            />
          ))}
        </PillRow>
      </View>
      {children}
    </Row>
  );
}
