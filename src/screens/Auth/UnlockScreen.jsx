import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PasscodePad, Screen, Text } from '../../components';
import { useSession } from '../../features/session/SessionContext';
import { useErrorText } from '../../hooks/useErrorText';
import { api, readData } from '../../services/api';

export function UnlockScreen() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { applySession } = useSession();
  const unlock = useMutation({
    mutationFn: (approval) => readData(api.POST('/auth/unlock', { body: { approval } })),
    onSuccess: applySession,
  });
  return (
    <Screen isNight>
      <View className="grow justify-center gap-6">
        <Text tone="muted" className="text-center">
          {t('approval.title')}
        </Text>
        <PasscodePad
          onComplete={(passcode) => unlock.mutateAsync({ passcode }).catch(() => {})}
          errorText={unlock.error && getErrorText(unlock.error)}
          errorKey={unlock.error}
        />
      </View>
    </Screen>
  );
}
