import './global.css';
import { registerCaptureTask } from '@saylight/audio-engine';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { launchApp } from './src/app/launch-app';
import { createDeviceServices } from './src/native/create-device-services';
import { recordUncaughtErrors } from './src/native/record-uncaught-errors';
import { createStore } from './src/app/create-store';

// The store belongs to the process, not to a screen, so listening continues without one.
const services = createDeviceServices();
services.diagnostics.recordEvent('app.processStarted');
recordUncaughtErrors(services.diagnostics);
const store = createStore(services);
store.dispatch(launchApp());

function Root() {
  return <App store={store} services={services} />;
}

registerCaptureTask();
AppRegistry.registerComponent(appName, () => Root);
