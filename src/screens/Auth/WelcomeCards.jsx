import { useState } from 'react';
import { View } from 'react-native';

import { BankCard, GradientPanel } from '../../components';
import { gradients } from '../../constants/colors';

const CARD_WIDTH = 312;
// The size that the two tilted cards cover at full scale.
const ARTWORK_WIDTH = 340;
const ARTWORK_HEIGHT = 310;
const SPECIMEN = { number: '•••• 4821', holderName: 'AYSEL MAMMADOVA', caption: '01/31' };

/** Two tilted cards that shrink to the free space of the screen. */
export function WelcomeCards() {
  const [scale, setScale] = useState(0);
  function handleLayout({ nativeEvent: { layout } }) {
    setScale(Math.min(1, layout.width / ARTWORK_WIDTH, layout.height / ARTWORK_HEIGHT));
  }

  return (
    <View aria-hidden onLayout={handleLayout} className="min-h-32 grow items-center justify-center">
      <View className="absolute" style={{ width: CARD_WIDTH, transform: [{ scale }] }}>
        <GradientPanel
          colors={gradients.balance}
          className="absolute -top-6 left-3 h-[190px] w-[304px] rounded-panel"
          style={{ transform: [{ rotate: '8deg' }] }}
        />
        <View
          className="-left-1 top-3 rounded-panel"
          style={{ transform: [{ rotate: '-7deg' }], boxShadow: '0 16px 32px rgba(0, 0, 0, 0.4)' }}
        >
          <BankCard {...SPECIMEN} />
        </View>
      </View>
    </View>
  );
}
