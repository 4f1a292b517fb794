import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export const playKeyHaptic = () => selectionAsync();
export const playSuccessHaptic = () => notificationAsync(NotificationFeedbackType.Success);
export const playErrorHaptic = () => notificationAsync(NotificationFeedbackType.Error);
