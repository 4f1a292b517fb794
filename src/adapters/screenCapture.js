import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

// The library allows captures again only when every key is released.
const BLOCK_KEY = 'cardDetails';

export const screenCapture = {
  block: () => preventScreenCaptureAsync(BLOCK_KEY),
  allow: () => allowScreenCaptureAsync(BLOCK_KEY),
};
