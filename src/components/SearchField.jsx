import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { BareInput } from './TextField';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`min-h-12 flex-row items-center gap-3 rounded-full border bg-surface pl-4 pr-1 ${isFocused ? 'border-accent' : 'border-surface'}`}
    >
      <Icon icon={Search} tone={isFocused ? 'text' : 'muted'} size={20} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={60}
        className="min-h-11 flex-1"
        style={{ fontSize: 16, fontFamily: 'Onest-Regular' }}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clear')}
          isPlain
          iconProps={{ size: 18 }}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
