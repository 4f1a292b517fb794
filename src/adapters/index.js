import { biometrics } from './biometrics';
import { camera } from './camera';
import { contacts } from './contacts';
import { crashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { location } from './location';
import { map } from './map';
import { photos } from './photos';
import { push } from './push';
import { screenCapture } from './screenCapture';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { wallet } from './wallet';
import { webView } from './webView';

export const deviceAdapters = {
  biometrics,
  camera,
  contacts,
  crashReporter,
  datePicker,
  documents,
  location,
  map,
  photos,
  push,
  screenCapture,
  screenPrivacy,
  secureStore,
  wallet,
  webView,
};
