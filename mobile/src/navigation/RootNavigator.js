import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '../constants/theme';
import { recordNavigation } from '../lib/crashReporting';
import { useThemeName } from '../store/preferences';
import { selectCacheScope, useSession, useSessionStore } from '../store/session';
import { isPatientOnly } from '../utils/consult';
import { BackgroundSync } from './BackgroundSync';
import { CacheScope } from './CacheScope';
import { MainTabs } from './MainTabs';
import { RouteGuard } from './RouteGuard';
import { routes } from './routes';
import { signInRoutes } from './routes/session';

const Stack = createNativeStackNavigator();

const memberRoutes = [{ name: 'Main', component: MainTabs, path: '' }, ...routes];
const nonMemberRoutes = routes.filter((route) => route.isOpenToNonMembers);

const linking = {
  prefixes: ['selasar://'],
  config: {
    initialRouteName: 'Main',
    screens: Object.fromEntries(
      memberRoutes.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]),
    ),
  },
};

/** Starts afresh, with an empty cache and stack, whenever the user, the facility or the roles change. */
export function RootNavigator() {
  const scope = useSessionStore(selectCacheScope);
  const session = useSession();
  // The link that launched the app belongs to the first facility entered, not to later ones.
  const [hasEnteredFacility, setHasEnteredFacility] = useState(false);

  return (
    <CacheScope key={scope} scope={scope}>
      {session?.facilityId ? (
        <>
          <BackgroundSync />
          <StackNavigator
            routes={memberRoutes}
            linking={linking}
            initialState={hasEnteredFacility ? { routes: [{ name: 'Main' }] } : undefined}
            onReady={() => setHasEnteredFacility(true)}
          />
        </>
      ) : session && isPatientOnly(session) ? (
        <StackNavigator key="patient" routes={nonMemberRoutes} initialState={{ routes: [{ name: 'MyConsults' }] }} />
      ) : (
        <StackNavigator routes={session ? nonMemberRoutes : signInRoutes} />
      )}
    </CacheScope>
  );
}

function StackNavigator({ routes: stackRoutes, ...containerProps }) {
  const containerRef = useNavigationContainerRef();
  const palette = usePalette();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();
  const getAnimation = (route) => (route.isModal ? 'slide_from_bottom' : 'default');

  return (
    <NavigationContainer
      ref={containerRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
      documentTitle={{ enabled: false }}
      onStateChange={() => recordNavigation(containerRef.getCurrentRoute()?.name)}
      {...containerProps}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stackRoutes.map((route) => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            component={route.component}
            // The key discards a screen's state if it is given another patient.
            layout={({ children, route: { params } }) => (
              <RouteGuard key={params?.patientId} route={route}>
                {children}
              </RouteGuard>
            )}
            options={{ animation: isMotionReduced ? 'none' : getAnimation(route) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
