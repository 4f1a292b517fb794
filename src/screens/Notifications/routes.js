import { NotificationsScreen } from './NotificationsScreen';

export const notificationsRoutes = { Notifications: NotificationsScreen };
