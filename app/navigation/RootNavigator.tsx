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
import { useHasAccount, useSessionStore } from '@/stores/session';
import { useInviteLinks } from './inviteLinks';
import { MainRoute } from './MainRoute';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routes';
import type { RouteDefinition } from './routeTypes';
import { useToastDismissal } from './useToastDismissal';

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

interface RootNavigatorProps {
  /** The fonts and the translations are loaded. */
  areAssetsLoaded: boolean;
  /** The assets and any stored session are loaded. */
  isReady: boolean;
}

/** It mounts behind the splash screen while the database opens, so that both load in parallel. */
export function RootNavigator({ areAssetsLoaded, isReady }: RootNavigatorProps) {
  const isSignedIn = useHasAccount() && areAssetsLoaded;
  const hasSession = useSessionStore(
    ({ account, isRestoring }) => areAssetsLoaded && (account !== null || isRestoring),
  );
  const babyId = useBabiesStore((state) => (isSignedIn ? getSelectedBaby(state)?.id : undefined));
  const signedOutScreen = isReady ? SignInScreen : Screen;
  const animation = useReducedMotion() ? 'none' : 'fade';
  const handleStateChange = useToastDismissal();
  useInviteLinks(isSignedIn);

  return (
    <NavigationContainer
      ref={navigationRef}
      onStateChange={handleStateChange}
      theme={TRANSPARENT_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, animationDuration: TRANSITION_MS }}
      >
        <Stack.Screen
          name="Main"
          navigationKey={String(hasSession)}
          component={hasSession ? MainRoute : signedOutScreen}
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
