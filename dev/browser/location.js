import { getDeviceSetting } from '../deviceSettings';

const FOUNTAINS_SQUARE = { lat: 40.3716, lng: 49.839 };

let promptAnswer;

/**
 * Switches: `locationAccess` (the state before any prompt), `locationAnswer` (the answer to the
 * prompt) and `position` (`{ lat, lng }`, or 'none' for a fix that never arrives).
 */
export const location = {
  getAccess: async () => getDeviceSetting('locationAccess', promptAnswer ?? 'undetermined'),

  async requestAccess() {
    promptAnswer = getDeviceSetting('locationAnswer', 'granted');
    return promptAnswer;
  },

  getPosition() {
    const position = getDeviceSetting('position', FOUNTAINS_SQUARE);
    return position === 'none' ? new Promise(() => {}) : Promise.resolve(position);
  },

  openSettings: async () => {},
};
