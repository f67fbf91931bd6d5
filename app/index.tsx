import './platform/polyfills';
import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { listenForCompanionCommands } from './data/companion/bridge';
import { createPhoneServices } from './platform/phoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got "${apiUrl}"`);
}

const services = createPhoneServices(apiUrl.replace(/\/+$/, ''));
listenForCompanionCommands(services);

registerRootComponent(() => <App services={services} />);
