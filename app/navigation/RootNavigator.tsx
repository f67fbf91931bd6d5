import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { AccountEffects } from '@/components/shell/AccountEffects';
import { Deferred } from '@/components/shell/Deferred';
import { Screen } from '@/components/ui';
import { TRANSITION_MS } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { getSelectedBaby, useBabiesStore } from '@/stores/babies';
import { useSessionStore } from '@/stores/session';
import { useInviteLinks } from './inviteLinks';
import { MainRoute } from './MainRoute';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routes';
import type { RouteDefinition } from './routeTypes';

const Stack = createNativeStackNavigator();
const TRANSPARENT_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: 'transparent' },
};

function renderRoutes(scope: RouteDefinition['scope']) {
  return Object.entries(ROUTES)
    .filter(([, route]) => route.scope === scope)
    .map(([name, route]) => (
      <Stack.Screen
        key={name}
        name={name}
        getComponent={route.getComponent as () => ComponentType}
      />
    ));
}

/** It mounts with an empty screen while the database opens, so that both load in parallel. */
export function RootNavigator({ isReady }: { isReady: boolean }) {
  const isSignedIn = useSessionStore((state) => isReady && state.account !== null);
  const babyId = useBabiesStore((state) => (isSignedIn ? getSelectedBaby(state)?.id : undefined));
  const signedOutScreen = isReady ? SignInScreen : Screen;
  const animation = useReducedMotion() ? 'none' : 'fade';
  useInviteLinks(isSignedIn);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={TRANSPARENT_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, animationDuration: TRANSITION_MS }}
      >
        <Stack.Screen
          name="Main"
          navigationKey={String(isSignedIn)}
          component={isSignedIn ? MainRoute : signedOutScreen}
        />
        {isSignedIn && renderRoutes('account')}
        {babyId !== undefined && (
          <Stack.Group navigationKey={babyId}>{renderRoutes('baby')}</Stack.Group>
        )}
      </Stack.Navigator>
      {isSignedIn && (
        <Deferred>
          <AccountEffects />
        </Deferred>
      )}
    </NavigationContainer>
  );
}
