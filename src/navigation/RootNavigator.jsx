import { useState } from 'react';
import { View } from 'react-native';

import { CoverContext } from '../context/CoverContext';
import { useSession } from '../features/session/SessionContext';
import { LockedNavigator } from './LockedNavigator';
import { MainNavigator } from './MainNavigator';
import { NavigationRoot } from './NavigationRoot';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const COVER_NAVIGATORS = {
  signedOut: SignedOutNavigator,
  onboarding: OnboardingNavigator,
  locked: LockedNavigator,
};

/** The app stays mounted below the lock screen, so that unlocking returns to the same screen. */
export function RootNavigator() {
  const { status } = useSession();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (status === 'unlocked' && !hasBeenUnlocked) setHasBeenUnlocked(true);
  const CoverNavigator = COVER_NAVIGATORS[status];

  return (
    <>
      {hasBeenUnlocked && (
        <View className={CoverNavigator ? 'hidden' : 'flex-1'}>
          <CoverContext value={Boolean(CoverNavigator)}>
            <NavigationRoot>
              <MainNavigator />
            </NavigationRoot>
          </CoverContext>
        </View>
      )}
      {CoverNavigator && (
        <NavigationRoot key={status}>
          <CoverNavigator />
        </NavigationRoot>
      )}
    </>
  );
}
