import { useTranslation } from 'react-i18next';

import { Pill, Row } from '../../components';

/** The bar under a room's header: a pill for each of `tabs`, then `children`. */
export function RoomTabs({ tabs, selectedTab, unreadCount = 0, onSelect, children }) {
  const { t } = useTranslation();
  return (
    <Row
      justifyContent="space-between"
      flexWrap="wrap"
      columnGap={8}
      rowGap={14}
      paddingHorizontal="$screen"
      paddingVertical={9}
      borderBottomWidth={1}
      borderColor="$border"
    >
      <Row role="tablist" flexWrap="wrap" flexShrink={1} gap={6}>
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
      </Row>
      {children}
    </Row>
  );
}
