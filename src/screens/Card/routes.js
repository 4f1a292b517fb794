import { CardScreen } from './CardScreen';

export const cardRoutes = { Card: CardScreen };
