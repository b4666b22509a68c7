import './tabStorage';

import { createRoot } from 'react-dom/client';
import { Linking } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { geocodeService } from '../../src/services/geocode';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { pressNotification } from '../fakes/fakeAlerts';
import { startTrackerSimulation } from '../fakes/trackerSimulation';
import {
  bindAppState,
  bindNetwork,
  defineFocusedInputGetter,
  lockClippedViews,
} from './browserBindings';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { createBrowserSocketFactory } from './browserSocket';
import { applyFontScale } from './fontScale';
import { loadFonts } from './loadFonts';
import { DevPanel } from './panel/DevPanel';
import { persistPhoneSettings, readPhoneSettings } from './phoneSettingsStorage';
import { PreviewApp } from './PreviewApp';

const fakeServices = createFakeServices({
  apiUrl: 'http://127.0.0.1:8000',
  languageCode: 'fr',
  ...window.top?.previewOptions,
  ...readPhoneSettings(),
});
const { phone, apiUrl } = fakeServices;
const services: FakeServices = {
  ...fakeServices,
  geocodeService,
  openSocket: createBrowserSocketFactory(phone),
  photoPicker: createBrowserPhotoPicker(phone),
};

persistPhoneSettings(phone);
bindAppState(phone);
bindNetwork(phone);
defineFocusedInputGetter();
lockClippedViews();
if (window.previewOptions?.fontScale !== undefined) {
  applyFontScale(window.previewOptions.fontScale);
}
// On by default on a phone. Without it an inactive tab stays focusable.
enableScreens();
startTrackerSimulation(phone);
window.previewControl = {
  phone,
  pressNotification: index => pressNotification(phone, index),
  openDeepLink: url => Linking.emit('url', { url }),
};

loadFonts().then(() => {
  createRoot(document.getElementById('root')!).render(<PreviewApp services={services} />);
});

const panelElement = window.parent.document.getElementById('dev-panel');
if (panelElement !== null) {
  // A new container on each load, because the panel's document outlives a reload of the phone.
  const container = panelElement.ownerDocument.createElement('div');
  panelElement.replaceChildren(container);
  createRoot(container).render(<DevPanel phone={phone} apiUrl={apiUrl} />);
}
