import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before an action that needs no approval, such as a deletion. */
export function QuestionSheet({
  description,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  error,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={t('actions.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      <Text tone="muted" className="px-2 text-center">
        {description}
      </Text>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
