import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Badge, Button, Screen } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { useSession } from '../../features/session/SessionContext';
import { AddToWalletButton } from '../../features/wallet/AddToWalletButton';
import { useErrorText } from '../../hooks/useErrorText';
import { useAccount } from '../../services/account';
import { useIssueCard } from '../../services/cardIssuing';
import { SupportButton } from '../Verification/CheckParts';
import { CardPresentation } from './CardPresentation';

const BENEFITS = ['free', 'cashback', 'data'];

function IssuedCard({ card, onGoHome }) {
  const { t } = useTranslation('kyc');
  const footer = (
    <>
      <AddToWalletButton variant="primary" />
      <Button label={t('cardReady.goHome')} variant="secondary" onPress={onGoHome} />
    </>
  );
  return (
    <Screen footer={footer}>
      <CardPresentation
        card={card}
        title={t('cardReady.issued.title')}
        description={t('cardReady.issued.description')}
      >
        {BENEFITS.map((name) => (
          <Badge key={name} label={t(`cardReady.benefits.${name}`)} />
        ))}
      </CardPresentation>
    </Screen>
  );
}

function IssuingFailure({ error, onRetry, onGoHome }) {
  const { t } = useTranslation('kyc');
  const getErrorText = useErrorText();
  const footer = (
    <>
      {error.code === 'kyc_not_approved' ? (
        <Button label={t('cardReady.goHome')} onPress={onGoHome} />
      ) : (
        <Button label={t('common:actions.retry')} onPress={onRetry} />
      )}
      <SupportButton />
    </>
  );
  return (
    <Screen footer={footer}>
      <CardPresentation title={t('cardReady.failedTitle')} description={getErrorText(error)} />
    </Screen>
  );
}

export function CardReadyScreen({ navigation }) {
  const { t } = useTranslation('kyc');
  const { colors } = useTheme();
  const { finishSignUp } = useSession();
  const { mutate: issueCard, data: issuedCard, error, failureCount } = useIssueCard();
  const card = useAccount().data?.card ?? issuedCard;

  useEffect(() => issueCard(), [issueCard]);

  function goHome() {
    finishSignUp();
    navigation.popTo('Tabs');
  }

  if (card) return <IssuedCard card={card} onGoHome={goHome} />;
  if (error) return <IssuingFailure error={error} onRetry={issueCard} onGoHome={goHome} />;
  return (
    <Screen>
      <CardPresentation
        title={t('cardReady.issuing.title')}
        description={t(`cardReady.issuing.${failureCount ? 'retrying' : 'description'}`)}
      >
        <ActivityIndicator aria-label={t('common:states.loading')} color={colors.accent} />
      </CardPresentation>
    </Screen>
  );
}
