import './global.css';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import { startApp } from '@/startApp';
import { WatchPage } from './app/companion/WatchPage';
import { createDevServices } from './app/devServices';
import { acquireTabLock, SingleTabGate } from './app/SingleTabGate';

const services = createDevServices();

if (Platform.OS !== 'web') {
  startApp(services);
  registerRootComponent(() => <App services={services} />);
} else if (location.pathname === '/watch') {
  registerRootComponent(WatchPage);
} else {
  const tabLock = acquireTabLock().then(() => startApp(services));
  registerRootComponent(() => (
    <SingleTabGate tabLock={tabLock}>
      <App services={services} />
    </SingleTabGate>
  ));
}
