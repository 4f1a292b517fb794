import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';

/** `status` is null while loading. It is read again when the user returns from Settings. */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    camera.getPermission().then(setStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') camera.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [camera]);

  return { status, requestPermission: () => camera.requestPermission().then(setStatus) };
}
