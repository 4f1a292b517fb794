import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { fetchCardDetails } from '../../services/card';

const VISIBLE_DURATION_MS = 30_000;

/**
 * Holds the revealed `{ card_number, expiry, cvv, hidesAtMs }` until the time is up or the user
 * leaves the screen or the app. Screenshots are blocked while the screen is focused.
 */
export function useCardReveal() {
  const { screenCapture } = useAdapters();
  const [details, setDetails] = useState(null);
  const hideDetails = useCallback(() => setDetails(null), []);

  useFocusEffect(
    useCallback(() => {
      screenCapture.block();
      return () => {
        hideDetails();
        screenCapture.allow();
      };
    }, [screenCapture, hideDetails]),
  );

  useEffect(() => {
    if (!details) return undefined;
    const timer = setTimeout(hideDetails, VISIBLE_DURATION_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      // After a biometric prompt, the return to 'active' can follow the reveal.
      if (appState !== 'active') hideDetails();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [details, hideDetails]);

  async function revealDetails(approval) {
    const cardDetails = await fetchCardDetails(approval);
    // Timers stop in the background, so a late answer would outlast its 30 seconds.
    if (AppState.currentState !== 'background') {
      setDetails({ ...cardDetails, hidesAtMs: Date.now() + VISIBLE_DURATION_MS });
    }
    return cardDetails;
  }

  return { details, revealDetails, hideDetails };
}
