import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Badge, Button, Screen } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { SupportButton } from '../../features/identityCheck/SupportButton';
import { useSession } from '../../features/session/SessionContext';
import { AddToWalletButton } from '../../features/wallet/AddToWalletButton';
import { useWalletProvisioning } from '../../features/wallet/useWalletProvisioning';
import { useErrorText } from '../../hooks/useErrorText';
import { useAccount } from '../../services/account';
import { useIssueCard } from '../../services/cardIssuing';
import { CardPresentation } from './CardPresentation';

const BENEFITS = ['free', 'cashback', 'data'];

export function CardReadyScreen({ navigation }) {
  const { t } = useTranslation('kyc');
  const { colors } = useTheme();
  const getErrorText = useErrorText();
  const { finishSignUp } = useSession();
  const { mutate: issueCard, data: issuedCard, error, failureCount } = useIssueCard();
  const card = useAccount().data?.card ?? issuedCard;
  const isWalletOffered = useWalletProvisioning(card).isAvailable && !card?.wallet_added;

  useEffect(() => issueCard(), [issueCard]);

  function goHome() {
    finishSignUp();
    navigation.popTo('Tabs');
  }

  function getDescription() {
    if (card) return t(isWalletOffered ? 'cardReady.walletHint' : 'cardReady.topUpHint');
    if (error) return getErrorText(error);
    return t(failureCount ? 'cardReady.retrying' : 'cardReady.wait');
  }

  const unissuedState = error ? 'failed' : 'issuing';
  const state = card ? 'issued' : unissuedState;
  // A retry cannot restore a withdrawn approval. Home explains it.
  const canRetry = state === 'failed' && error.code !== 'kyc_not_approved';

  // The height of two buttons, so that the card does not move when they appear.
  const footer = (
    <View className="min-h-[120px] justify-end gap-2">
      {state === 'issued' && <AddToWalletButton variant="primary" />}
      {canRetry && <Button label={t('common:actions.retry')} onPress={issueCard} />}
      {state !== 'issuing' && !canRetry && (
        <Button
          label={t('cardReady.goHome')}
          variant={card && isWalletOffered ? 'secondary' : 'primary'}
          onPress={goHome}
        />
      )}
      {state === 'failed' && <SupportButton />}
    </View>
  );

  return (
    <Screen footer={footer}>
      <CardPresentation
        card={card}
        title={t(`cardReady.titles.${state}`)}
        description={getDescription()}
      >
        {state === 'issuing' && (
          <ActivityIndicator aria-label={t('common:states.loading')} color={colors.accent} />
        )}
        {state === 'issued' &&
          BENEFITS.map((name) => <Badge key={name} label={t(`cardReady.benefits.${name}`)} />)}
      </CardPresentation>
    </Screen>
  );
}
