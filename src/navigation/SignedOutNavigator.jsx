import { useState } from 'react';

import { useSession } from '../features/session/SessionContext';
import { CodeScreen } from '../screens/Auth/CodeScreen';
import { PhoneScreen } from '../screens/Auth/PhoneScreen';
import { REVOCATION_STYLES, SessionEndedScreen } from '../screens/Auth/SessionEndedScreen';
import { SignInDraftProvider, useSignInDraft } from '../screens/Auth/SignInDraft';
import { WelcomeScreen } from '../screens/Auth/WelcomeScreen';
import { StackNavigator } from './StackNavigator';

const ROUTES = {
  Welcome: WelcomeScreen,
  SessionEnded: SessionEndedScreen,
  Phone: PhoneScreen,
  Code: CodeScreen,
};

export function SignedOutNavigator() {
  const { revocation } = useSession();
  const revocationStyle = REVOCATION_STYLES[revocation?.reason];
  return (
    <SignInDraftProvider initialPhone={revocationStyle?.isPhoneKept ? revocation.phone : ''}>
      <SignInStack defaultRouteName={revocationStyle ? 'SessionEnded' : 'Welcome'} />
    </SignInDraftProvider>
  );
}

function SignInStack({ defaultRouteName }) {
  const { sentCode } = useSignInDraft();
  const [initialRouteName] = useState(sentCode ? 'Code' : defaultRouteName);
  return <StackNavigator routes={ROUTES} initialRouteName={initialRouteName} />;
}
