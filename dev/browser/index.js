import './testHooks';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { contacts } from './contacts';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { location } from './location';
import { map } from './map';
import { photos } from './photos';
import { screenCapture } from './screenCapture';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { webView } from './webView';

export const browserAdapters = {
  biometrics,
  camera,
  contacts,
  datePicker,
  documents,
  location,
  map,
  photos,
  screenCapture,
  screenPrivacy,
  secureStore,
  webView,
};
