import { Pressable, View } from 'react-native';

import { playKeyHaptic } from '../utils/haptics';
import { Text } from './Text';

const WEEKS = [0, 1, 2, 3].map((week) => [1, 2, 3, 4, 5, 6, 7].map((day) => week * 7 + day));

/** Picks a day of the month from 1 to 28. */
export function DayPicker({ label, value, onChange }) {
  function selectDay(day) {
    playKeyHaptic();
    onChange(day);
  }
  return (
    <View role="radiogroup" aria-label={label} className="rounded-panel bg-surface p-2">
      <Text variant="caption" tone="muted" className="px-2 py-1">
        {label}
      </Text>
      {WEEKS.map((days) => (
        <View key={days[0]} className="flex-row justify-around">
          {days.map((day) => (
            <Pressable
              key={day}
              role="radio"
              aria-checked={day === value}
              onPress={() => selectDay(day)}
              className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${day === value ? 'bg-brand' : ''}`}
            >
              <Text
                weight={day === value ? 'bold' : 'medium'}
                tone={day === value ? 'ink' : 'text'}
                maxFontSizeMultiplier={1.2}
              >
                {day}
              </Text>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
