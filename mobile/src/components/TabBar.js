import { useKeyboardState } from 'react-native-keyboard-controller';

import { BottomBar } from './BottomBar';
import { Icon } from './Icon';
import { Row, View } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The bar of every bottom tab navigator. A screen's options give its `title`, `icon` and optional `hasDot`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <BottomBar>
      <Row
        role="tablist"
        gap={0}
        paddingHorizontal={4}
        paddingBottom={Math.max(4, insets.bottom)}
        borderTopWidth={1}
        borderColor="$border"
        backgroundColor="$surface"
      >
        {state.routes.map((route, index) => {
          const { title, tabBarLabel = title, icon, hasDot } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? '$accent' : '$textSecondary';
          return (
            <View key={route.key} flexGrow={1} flexShrink={1} flexBasis={state.routes.length > 5 ? 'auto' : 0}>
              <Touchable
                role="tab"
                label={title}
                isSelected={isSelected}
                onPress={() => navigation.navigate(route.name, route.params)}
                alignItems="center"
                gap={3}
                minWidth="$target"
                paddingTop={9}
                paddingBottom={5}
              >
                <View>
                  <Icon icon={icon} size={22} color={color} />
                  {hasDot && (
                    <View
                      position="absolute"
                      top={-2}
                      right={-6}
                      width={7}
                      height={7}
                      borderRadius={4}
                      backgroundColor="$accent"
                    />
                  )}
                </View>
                <Text
                  variant="caption"
                  fontFamily="$medium"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {tabBarLabel}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </Row>
    </BottomBar>
  );
}

function NestedTabBar(props) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return isKeyboardVisible ? null : <TabBar {...props} />;
}

/** The `tabBar` of a navigator inside a Screen, which would lift it above the keyboard if it stayed visible. */
export function renderTabBar(props) {
  return <NestedTabBar {...props} />;
}
