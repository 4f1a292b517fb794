import { ChatScreen } from './ChatScreen';
import { SupportScreen } from './SupportScreen';

export const supportRoutes = { Support: SupportScreen, SupportChat: ChatScreen };
