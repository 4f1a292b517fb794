import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components';
import { ContactPicker } from './ContactPicker';

// The native modal keeps the focus until it is dismissed, shortly after `onHidden`.
const FOCUS_DELAY_MS = 100;

/** `ContactPicker` in a sheet that closes on a choice. */
export function ContactPickerSheet({ isVisible, onClose, onSelect, onTypeNumber }) {
  const { t } = useTranslation('contacts');
  const isTypingNextRef = useRef(false);

  function selectContact(contact) {
    onClose();
    onSelect(contact);
  }
  function closeForTyping() {
    isTypingNextRef.current = true;
    onClose();
  }
  function handleHidden() {
    if (isTypingNextRef.current) setTimeout(onTypeNumber, FOCUS_DELAY_MS);
    isTypingNextRef.current = false;
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('title')}
      isScrollable={false}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <ContactPicker onSelect={selectContact} onTypeNumber={closeForTyping} />
    </Sheet>
  );
}
