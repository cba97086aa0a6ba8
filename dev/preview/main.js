// It must run before react-native-web first measures the window.
import './frameDimensions.js';
import * as asyncStorage from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { App } from '../../App.js';
import { createDevice } from '../../src/device/createDevice.js';
import { createDemo } from '../demo/createDemo.js';
import { createStandIns } from '../stand-ins/createStandIns.js';
import { createBrowserPhone } from './browserPhone.js';
import { Calendar } from './Calendar.js';
import { Panel } from './Panel.js';
import { openSignInPopup } from './signInPopup.js';
import { SystemPrompt } from './SystemPrompt.js';
import { Viewfinder } from './Viewfinder.js';

const response = await fetch('/preview.json');
const { serverUrl } = await response.json();

const { phone, switches } = createBrowserPhone();
const standIns = createStandIns(phone, {
  openBrowser: openSignInPopup,
  postForm: (url, fields) =>
    fetch(url, { method: 'POST', body: new URLSearchParams(fields) }),
  Viewfinder,
  Calendar,
});
const device = createDevice({
  libraries: { ...standIns, asyncStorage },
  serverUrl,
  redirectUrl: `${location.origin}/signed-in.html`,
});

// For browser tests and the console, since a narrow window has no panel.
window.preview = { phone, setSwitches: switches.setState };

createRoot(document.getElementById('app')).render(
  <App device={device} createDemo={createDemo} />,
);
createRoot(document.getElementById('controls')).render(
  <>
    <Panel phone={phone} switches={switches} />
    <SystemPrompt phone={phone} />
  </>,
);
