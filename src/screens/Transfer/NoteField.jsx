import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BareInput, Icon } from '../../components';

const MAX_NOTE_LENGTH = 140;

export function NoteField({ value, onChangeText }) {
  const { t } = useTranslation('transfer');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center gap-3 rounded-field border bg-surface px-4 ${isFocused ? 'border-accent' : 'border-surface'}`}
    >
      <Icon icon={MessageSquare} tone="muted" size={20} />
      <BareInput
        aria-label={t('note')}
        placeholder={t('addNote')}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        className="min-h-12 flex-1"
        style={{ fontSize: 16 }}
      />
    </View>
  );
}
