import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components';
import { ContactPicker } from './ContactPicker';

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
  // A field behind a modal cannot take the focus.
  function handleHidden() {
    if (isTypingNextRef.current) onTypeNumber();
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
