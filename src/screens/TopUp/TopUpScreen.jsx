import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, QueryView, Screen, ScreenHeader, SegmentedControl } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { TerminalTopUpPanel } from '../Terminals/TerminalTopUpPanel';
import { CardTopUpForm, CardTopUpSkeleton } from './CardTopUpForm';
import { TopUpSheets } from './TopUpSheets';
import { useCardTopUp } from './useCardTopUp';

const METHODS = ['card', 'terminal'];

/**
 * The optional param `repeat` is an earlier top-up, whose card and amount are prefilled. With
 * `isAboveDraft`, the receipt leads back to the payment that needed the money.
 */
export function TopUpScreen({ route }) {
  const { t } = useTranslation('topUp');
  const [method, setMethod] = useState('card');
  const topUp = useCardTopUp(route.params?.repeat);

  const header = (
    <>
      <ScreenHeader title={t('title')} />
      <View className="px-4 pb-3">
        <SegmentedControl
          options={METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      </View>
    </>
  );

  return (
    <>
      {method === 'terminal' ? (
        <Screen header={header} isScrollable={false}>
          <TerminalTopUpPanel />
        </Screen>
      ) : (
        <Screen header={header} footer={topUp.options && <TopUpButton topUp={topUp} />}>
          <QueryView query={topUp.loadingQuery} skeleton={<CardTopUpSkeleton />}>
            {() => <CardTopUpForm topUp={topUp} />}
          </QueryView>
        </Screen>
      )}
      {/* Mounted for both methods, so that switching keeps a typed card. */}
      {topUp.options && <TopUpSheets topUp={topUp} />}
    </>
  );
}

function TopUpButton({ topUp }) {
  const { t } = useTranslation('topUp');
  const { formatMoney } = useFormat();
  const { amountMinor } = topUp.entry;
  if (!topUp.source) {
    return <Button label={t('enterCard')} onPress={() => topUp.openSheet('newCard')} />;
  }
  return (
    <Button
      label={amountMinor ? t('submit', { amount: formatMoney(amountMinor) }) : t('enterAmount')}
      isDisabled={!topUp.canSubmit}
      onPress={() => topUp.openSheet('confirm')}
    />
  );
}
