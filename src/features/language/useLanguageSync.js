import { useEffect } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { i18n } from '../../locales/i18n';
import { useAccount } from '../../services/account';
import { useSetMessageLanguage } from '../../services/profile';
import { useSession } from '../session/SessionContext';

/** Tells the server of a language that was chosen offline or before sign-in. */
export function useLanguageSync() {
  const isUnlocked = useSession().status === 'unlocked';
  const isOnline = useIsOnline();
  const serverLanguage = useAccount().data?.holder.language;
  const { mutate: setMessageLanguage } = useSetMessageLanguage();

  useEffect(() => {
    const isOutdated = serverLanguage !== undefined && serverLanguage !== i18n.language;
    if (isOutdated && isUnlocked && isOnline) setMessageLanguage(i18n.language);
  }, [serverLanguage, isUnlocked, isOnline, setMessageLanguage]);
}
