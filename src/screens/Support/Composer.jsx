import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BareInput, FieldError, Icon, Text } from '../../components';

const MAX_TEXT_LENGTH = 2000;
const INPUT_STYLE = { fontSize: 16, lineHeight: 22, fontFamily: 'Onest-Regular' };

export function Composer({ text, onChangeText, onSend }) {
  const { t } = useTranslation('support');
  const [isFocused, setIsFocused] = useState(false);
  // The server counts code points. `maxLength` would cut a pasted text without a word.
  const characterCount = [...text.trim()].length;
  const excessCount = characterCount - MAX_TEXT_LENGTH;
  const canSend = characterCount > 0 && excessCount <= 0;
  const idleBorderClass = isFocused ? 'border-accent' : 'border-surface';

  return (
    <>
      {excessCount > 0 && <FieldError message={t('chat.tooLong', { count: excessCount })} />}
      <View className="flex-row items-end gap-2">
        <View
          className={`flex-1 overflow-hidden rounded-hero border bg-surface ${excessCount > 0 ? 'border-danger' : idleBorderClass}`}
        >
          {/* An invisible copy of the text gives the field its height. */}
          <Text aria-hidden numberOfLines={5} className="px-4 py-3 opacity-0">
            {`${text}\u200b`}
          </Text>
          <BareInput
            multiline
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            value={text}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            textAlignVertical="top"
            className="absolute inset-0 px-4 py-3"
            style={INPUT_STYLE}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t('chat.send')}
          disabled={!canSend}
          onPress={onSend}
          className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${canSend ? 'bg-brand' : 'bg-border'}`}
        >
          <Icon icon={ArrowUp} tone={canSend ? 'ink' : 'muted'} />
        </Pressable>
      </View>
    </>
  );
}
