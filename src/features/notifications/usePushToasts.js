import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '../../components';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../session/SessionContext';
import { openNotification } from './openNotification';

/** Shows a push as a toast, unless the app is locked or already shows its subject. */
export function usePushToasts() {
  const { push } = useAdapters();
  const { status } = useSession();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const handleMessage = useEffectEvent((message) => {
    if (status !== 'unlocked') return;
    queryClient.invalidateQueries({ queryKey: ['notifications'] });
    queryClient.invalidateQueries({ queryKey: ['account'], exact: true });
    const routeParams = navigation.getState()?.routes.at(-1).params ?? {};
    if (message.target_id && Object.values(routeParams).includes(message.target_id)) return;
    showToast({
      title: message.title,
      description: message.body,
      kind: message.tone,
      onPress: () => openNotification(navigation, message),
    });
  });

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
}
