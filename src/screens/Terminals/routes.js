import { TerminalMapScreen } from './TerminalMapScreen';

export const terminalsRoutes = { TerminalMap: TerminalMapScreen };
