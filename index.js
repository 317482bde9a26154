import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import {
  createPhoneServices,
  registerBackgroundHandlers,
} from './src/services/phone/createPhoneServices';
import { createCore } from './src/store/createCore';
import { createLazyPromise } from './src/utils/lazyPromise';

// The UI and the notification handlers can run together, so they share one core.
const getCore = createLazyPromise(() => createCore(createPhoneServices()));

function PhoneApp() {
  return <App getCore={getCore} />;
}

registerBackgroundHandlers(getCore);
AppRegistry.registerComponent(appName, () => PhoneApp);
