import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountDisplay,
  AmountKeypad,
  AmountPresets,
  Badge,
  FieldError,
  ListRow,
  Notice,
  RowGroup,
  Skeleton,
  SkeletonRows,
  TextButton,
} from '../../components';
import { PaymentProblem } from '../../features/payment/PaymentProblem';
import { BankCardRow } from '../../features/savedCards/BankCardRow';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { CURRENCY_CODE } from '../../utils/money';

const PRESET_AMOUNTS_MINOR = [1000, 2000, 5000, 10000];

export function CardTopUpForm({ topUp }) {
  const { t } = useTranslation('topUp');
  const { formatMoney } = useFormat();
  const { options, entry, amountProblem } = topUp;
  const feeText = formatMoney(options.fee_minor, { unit: CURRENCY_CODE });
  // On a short phone, a message takes the presets' space, so that the keypad still fits.
  const arePresetsHidden = useIsCompact() && Boolean(options.unfinished_topup ?? topUp.sourceError);
  return (
    <>
      {options.unfinished_topup && <UnfinishedTopUp transaction={options.unfinished_topup} />}
      <SourceField topUp={topUp} />
      <View className="grow items-center justify-center gap-1">
        <AmountDisplay entry={entry} isInvalid={Boolean(amountProblem)} />
        <View className="min-h-7 justify-center">
          {amountProblem ? (
            <PaymentProblem problem={amountProblem} />
          ) : (
            <Badge label={t('fee', { amount: feeText })} />
          )}
        </View>
      </View>
      {!arePresetsHidden && <AmountPresets entry={entry} amountsMinor={PRESET_AMOUNTS_MINOR} />}
      <AmountKeypad entry={entry} />
    </>
  );
}

export function CardTopUpSkeleton() {
  return (
    <>
      <SkeletonRows count={1} />
      <View className="grow items-center justify-center">
        <Skeleton width={140} height={56} />
      </View>
      <Skeleton height={44} />
      <Skeleton height={240} />
    </>
  );
}

function UnfinishedTopUp({ transaction }) {
  const { t } = useTranslation('topUp');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon={Clock}
      message={t('unfinished', { amount: formatMoney(transaction.amount_minor) })}
      actionLabel={t('common:actions.continue')}
      onAction={() => navigation.navigate('TopUpChallenge', { transactionId: transaction.id })}
    />
  );
}

function SourceField({ topUp }) {
  const { t } = useTranslation('topUp');
  const getErrorText = useErrorText();
  const { source, sourceError, savedCards, openSheet } = topUp;
  const changeSource = () => openSheet(savedCards.length > 0 ? 'savedCards' : 'newCard');
  return (
    <View className="gap-2">
      <RowGroup>
        {source ? (
          <BankCardRow
            card={source}
            action={<TextButton label={t('common:actions.change')} onPress={changeSource} />}
          />
        ) : (
          <ListRow
            icon={Plus}
            iconTone="accent"
            title={savedCards.length > 0 ? t('chooseCard') : t('newCard')}
            subtitle={t('anyBank')}
            onPress={changeSource}
          />
        )}
      </RowGroup>
      {sourceError && <FieldError message={getErrorText(sourceError)} />}
    </View>
  );
}
