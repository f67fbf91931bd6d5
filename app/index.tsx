import './platform/polyfills';
import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { createPhoneServices } from './platform/phoneServices';
import { startApp } from './startApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got "${apiUrl}"`);
}

const services = createPhoneServices(apiUrl.replace(/\/+$/, ''));
startApp(services);

registerRootComponent(() => <App services={services} />);
