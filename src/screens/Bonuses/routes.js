import { RatesScreen } from './RatesScreen';

export const bonusesRoutes = { BonusRates: RatesScreen };
