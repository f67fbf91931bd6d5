import './global.css';
import { registerRootComponent } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { listenForCompanionCommands } from '@/data/companion/bridge';
import { WatchPage } from './app/companion/WatchPage';
import { createDevServices } from './app/devServices';
import { SingleTabGate } from './app/SingleTabGate';

const services = createDevServices();

function PhoneApp() {
  // Not at module scope: a command opens the database, which needs the lock of `SingleTabGate`.
  useEffect(() => listenForCompanionCommands(services), []);
  return <App services={services} />;
}

function DevApp() {
  if (Platform.OS !== 'web') return <PhoneApp />;
  if (location.pathname === '/watch') return <WatchPage />;
  return (
    <SingleTabGate>
      <PhoneApp />
    </SingleTabGate>
  );
}

registerRootComponent(DevApp);
