import { ChangePasscodeScreen } from './ChangePasscodeScreen';

export const authRoutes = { ChangePasscode: ChangePasscodeScreen };
