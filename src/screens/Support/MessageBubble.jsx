import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError, Text, TextButton } from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';

const BUBBLE_STYLES = {
  user: { classes: 'self-end rounded-br-md bg-brand', tone: 'ink', captionTone: 'ink' },
  agent: { classes: 'self-start rounded-bl-md bg-surface', tone: 'text', captionTone: 'muted' },
  sending: { classes: 'self-end rounded-br-md bg-accent-soft', tone: 'text', captionTone: 'muted' },
  failed: { classes: 'self-end rounded-br-md bg-danger-soft', tone: 'text', captionTone: 'danger' },
};

function Bubble({ kind, author, text, caption }) {
  const { classes, tone, captionTone } = BUBBLE_STYLES[kind];
  return (
    <View
      accessible
      testID="message"
      className={`max-w-[84%] rounded-panel px-3.5 pb-2 pt-2.5 ${classes}`}
    >
      {Boolean(author) && (
        <Text variant="small" weight="semibold" tone="accent">
          {author}
        </Text>
      )}
      <Text selectable tone={tone}>
        {text}
      </Text>
      <Text variant="caption" tone={captionTone} className="mt-0.5 text-right">
        {caption}
      </Text>
    </View>
  );
}

export function StoredMessage({ message }) {
  const { formatTime } = useFormat();
  return (
    <Bubble
      kind={message.sender}
      author={message.agent_name}
      text={message.text}
      caption={formatTime(message.created_at)}
    />
  );
}

export function UnsentMessage({ text, error, onResend, onDelete }) {
  const { t } = useTranslation('support');
  const getErrorText = useErrorText();
  if (!error) return <Bubble kind="sending" text={text} caption={t('chat.sending')} />;
  return (
    <View>
      <Bubble kind="failed" text={text} caption={t('chat.notSent')} />
      <FieldError message={getErrorText(error)} className="mt-1.5 max-w-[84%] self-end" />
      <View className="flex-row justify-end gap-5 px-2">
        <TextButton label={t('common:actions.delete')} tone="muted" onPress={onDelete} />
        <TextButton label={t('chat.resend')} icon={RotateCw} onPress={onResend} />
      </View>
    </View>
  );
}
