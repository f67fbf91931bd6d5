import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { NightSky } from '@/components/brand/NightSky';
import { CrashNotice, ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { Deferred } from '@/components/shell/Deferred';
import { DialogHost } from '@/components/shell/DialogHost';
import { ToastHost } from '@/components/shell/ToastHost';
import { FONT_ASSETS } from '@/constants/fonts';
import { bootstrapApp, loadLanguage } from '@/data/bootstrap';
import { queryClient } from '@/data/queryClient';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform/services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: PlatformServices }) {
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [areAssetsLoaded, setAreAssetsLoaded] = useState(false);

  useEffect(() => {
    if (status !== 'loading') return SplashScreen.hide();
    const assetLoading = Promise.all([loadFonts(FONT_ASSETS), loadLanguage()]).then(() =>
      setAreAssetsLoaded(true),
    );
    Promise.all([bootstrapApp(services), assetLoading]).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [services, status]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* Deferred, so that rendering does not delay the replies of the opening database. */}
      <Deferred>
        <KeyboardProvider>
          <StatusBar style="light" />
          <NightSky />
          {status === 'failed' ? (
            <CrashNotice onRetry={() => setStatus('loading')} />
          ) : (
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary>
                <RootNavigator areAssetsLoaded={areAssetsLoaded} isReady={status === 'ready'} />
              </ErrorBoundary>
            </QueryClientProvider>
          )}
          {status === 'ready' && <ToastHost />}
          {status === 'ready' && <DialogHost />}
        </KeyboardProvider>
      </Deferred>
    </SafeAreaProvider>
  );
}
