import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Screen, SkeletonRows } from '../../components';
import { useAmountEntry } from '../../hooks/useAmountEntry';
import { AmountStep } from './AmountStep';
import { DestinationStep } from './DestinationStep';
import { useRepeatedDestination } from './useRepeatedDestination';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Both steps are one route, so that a typed card number never enters the navigation state. The
 * optional param `repeat` is a transfer whose destination, amount and note are prefilled.
 */
export function TransferScreen({ navigation, route }) {
  const { t } = useTranslation('transfer');
  const repeat = route.params?.repeat;
  const repeated = useRepeatedDestination(repeat);
  // Undefined until the user selects or clears one.
  const [selectedDestination, setSelectedDestination] = useState();
  const entry = useAmountEntry(repeat?.amount_minor);
  const [note, setNote] = useState(repeat?.note ?? '');

  const isRepeat = selectedDestination === undefined;
  const destination = isRepeat ? repeated.destination : selectedDestination;

  usePreventRemove(Boolean(selectedDestination), ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? setSelectedDestination(null)
      : navigation.dispatch(action),
  );

  function selectDestination(nextDestination) {
    Keyboard.dismiss();
    setSelectedDestination(nextDestination);
  }

  if (isRepeat && repeated.isLoading) {
    return (
      <Screen title={t('title')}>
        <SkeletonRows count={1} />
      </Screen>
    );
  }
  return (
    <>
      {/* It stays mounted, so that going back keeps what was typed. */}
      <View className={destination ? 'hidden' : 'flex-1'}>
        <DestinationStep
          initialMode={repeat?.type === 'card_transfer' ? 'card' : 'phone'}
          error={isRepeat ? repeated.error : null}
          onSelect={selectDestination}
        />
      </View>
      {destination && (
        <AmountStep
          destination={destination}
          onChangeDestination={() => selectDestination(null)}
          entry={entry}
          note={note}
          onChangeNote={setNote}
        />
      )}
    </>
  );
}
