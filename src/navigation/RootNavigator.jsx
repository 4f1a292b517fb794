import { useState } from 'react';
import { View } from 'react-native';

import { CoverContext } from '../context/CoverContext';
import { useSession } from '../features/session/SessionContext';
import { useRefetchAfterOfflineUnlock } from '../features/session/useRefetchAfterOfflineUnlock';
import { BiometricOfferNavigator } from './BiometricOfferNavigator';
import { CoveredInputGuard } from './CoveredInputGuard';
import { LockedNavigator } from './LockedNavigator';
import { MainNavigator } from './MainNavigator';
import { NavigationRoot } from './NavigationRoot';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const COVER_NAVIGATORS = {
  signedOut: SignedOutNavigator,
  onboarding: OnboardingNavigator,
  locked: LockedNavigator,
  biometricOffer: BiometricOfferNavigator,
};

// With `display: none`, iOS would destroy the native stack, web view and map inside.
function CoverableView({ isCovered, children }) {
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      className={isCovered ? 'invisible absolute inset-0' : 'flex-1'}
      style={{ pointerEvents: isCovered ? 'none' : 'auto' }}
    >
      <CoverContext value={isCovered}>{children}</CoverContext>
    </View>
  );
}

/** The app stays mounted below the lock screen, so that unlocking returns to the same screen. */
export function RootNavigator() {
  const { status, biometricOffer, isCardReadyDue } = useSession();
  const coverName = biometricOffer ? 'biometricOffer' : status;
  const CoverNavigator = COVER_NAVIGATORS[coverName];
  // Null until the first unlock, so that a locked launch mounts no account screen.
  const [initialRouteName, setInitialRouteName] = useState(null);
  if (!CoverNavigator && !initialRouteName) {
    setInitialRouteName(isCardReadyDue ? 'CardReady' : 'Tabs');
  }
  useRefetchAfterOfflineUnlock();

  return (
    <>
      {initialRouteName && (
        <CoverableView isCovered={Boolean(CoverNavigator)}>
          <NavigationRoot>
            <MainNavigator initialRouteName={initialRouteName} />
          </NavigationRoot>
        </CoverableView>
      )}
      {CoverNavigator && (
        <NavigationRoot key={coverName}>
          <CoverNavigator />
          {initialRouteName && <CoveredInputGuard />}
        </NavigationRoot>
      )}
    </>
  );
}
