import { CardReadyScreen } from './CardReadyScreen';

export const cardReadyRoutes = {
  CardReady: { component: CardReadyScreen, options: { gestureEnabled: false } },
};
