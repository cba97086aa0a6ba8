// Installs crypto.getRandomValues, which uuid requires. It must be the first import.
import 'react-native-get-random-values';
import * as asyncStorage from '@react-native-async-storage/async-storage';
import * as dateTimePicker from '@react-native-community/datetimepicker';
import * as netInfo from '@react-native-community/netinfo';
import { AppRegistry, AppState, Linking, Share, Vibration } from 'react-native';
import * as appAuth from 'react-native-app-auth';
import * as keychain from 'react-native-keychain';
import { App } from './App.js';
import appConfig from './app.json';
import { createDemo } from './dev/demo/createDemo.js';
import { OAUTH_REDIRECT_URL } from './src/config/oauth.js';
import { SERVER_URL } from './src/config/server.js';
import { createDevice } from './src/device/createDevice.js';

const device = createDevice({
  libraries: {
    appAuth,
    appState: AppState,
    asyncStorage,
    dateTimePicker,
    keychain,
    linking: Linking,
    loadCamera: () => require('react-native-vision-camera'),
    netInfo,
    share: Share,
    vibration: Vibration,
  },
  serverUrl: SERVER_URL,
  redirectUrl: OAUTH_REDIRECT_URL,
});

function Root() {
  return <App device={device} createDemo={createDemo} />;
}

AppRegistry.registerComponent(appConfig.name, () => Root);
