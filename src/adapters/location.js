import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 2 * 60 * 1000;
const REQUIRED_ACCURACY_M = 200;

function toAccess({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export const location = {
  /** @returns {Promise<'granted' | 'undetermined' | 'denied' | 'blocked' | 'off'>} */
  async getAccess() {
    // iOS reports a denied permission while location services are off, so they come first.
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    return toAccess(await Location.getForegroundPermissionsAsync());
  },

  requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),

  async getPosition() {
    const recentFix = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
      requiredAccuracy: REQUIRED_ACCURACY_M,
    });
    const { coords } =
      recentFix ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // Android would otherwise show its accuracy dialog at each refresh.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  openSettings,
};
