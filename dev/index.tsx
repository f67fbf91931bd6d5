import './global.css';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createDevServices } from './app/devServices';
import { SingleTabGate } from './app/SingleTabGate';

const services = createDevServices();

function DevApp() {
  const app = <App services={services} />;
  return Platform.OS === 'web' ? <SingleTabGate>{app}</SingleTabGate> : app;
}

registerRootComponent(DevApp);
