import { useSession } from '../../features/session/SessionContext';

/** Returns `step` during sign-up. A cardholder who verifies again sees no step indicator. */
export const useOnboardingStep = (step) =>
  useSession().status === 'onboarding' ? step : undefined;
