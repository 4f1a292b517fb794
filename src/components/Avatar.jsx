import { View } from 'react-native';

import { merchantGradients } from '../constants/colors';
import { getInitials, pickByName } from '../utils/names';
import { Text } from './Text';
import { SOFT_BACKGROUND_CLASSES } from './tones';

const PERSON_TONES = ['accent', 'info', 'warning'];

export const getMerchantGradient = (name) => pickByName(merchantGradients, name);

function Initials({ name, size, tone, className = '', style }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${className}`}
      style={[{ width: size, height: size }, style]}
    >
      <Text
        weight="bold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** A person's initials. `isOwner` marks the signed-in user. */
export function Avatar({ name, size = 44, isOwner = false }) {
  const tone = pickByName(PERSON_TONES, name);
  return (
    <Initials
      name={name}
      size={size}
      tone={isOwner ? 'background' : tone}
      className={`rounded-full ${isOwner ? 'bg-text' : SOFT_BACKGROUND_CLASSES[tone]}`}
    />
  );
}

export function MerchantAvatar({ name, size = 44 }) {
  const [backgroundColor] = getMerchantGradient(name);
  return (
    <Initials
      name={name}
      size={size}
      tone="white"
      style={{ backgroundColor, borderRadius: size * 0.32 }}
    />
  );
}
