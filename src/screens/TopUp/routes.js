import { ChallengeScreen } from './ChallengeScreen';
import { TopUpScreen } from './TopUpScreen';

export const topUpRoutes = { TopUp: TopUpScreen, TopUpChallenge: ChallengeScreen };
