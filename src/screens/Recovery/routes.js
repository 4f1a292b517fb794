import { RecoveryScreen } from './RecoveryScreen';
import { RecoverySelfieScreen } from './RecoverySelfieScreen';

export const recoveryRoutes = { Recovery: RecoveryScreen, RecoverySelfie: RecoverySelfieScreen };
