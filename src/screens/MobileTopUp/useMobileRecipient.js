import { useState } from 'react';

import { useMobileNumberLookup } from '../../services/mobile';
import { formatPhoneInput, normalizePhoneNumber } from '../../utils/phone';

/**
 * The number to top up and its operator. `number` is what the server knows about `phone`. The
 * picked contact's name stays on the phone unless the user saves it as a nickname.
 */
export function useMobileRecipient({ numbers, operators, initialPhone }) {
  const [phoneText, setPhoneText] = useState(() => formatPhoneInput(initialPhone));
  const [contact, setContact] = useState(null);
  const [operatorIdByPhone, setOperatorIdByPhone] = useState({});

  const phone = normalizePhoneNumber(phoneText);
  const listedNumber = numbers.find((number) => number.phone === phone);
  const lookup = useMobileNumberLookup(listedNumber ? null : phone);
  const number = listedNumber ?? lookup.data;
  const operatorId = operatorIdByPhone[phone] ?? number?.operator_id;
  const selectPhone = (selectedPhone) => setPhoneText(formatPhoneInput(selectedPhone));

  return {
    phoneText,
    phone,
    number,
    contact,
    name: number?.nickname ?? (contact?.phone === phone ? contact.name : undefined),
    operator: operators.find((operator) => operator.id === operatorId),
    isLookingUp: lookup.isLoading,
    setPhoneText,
    selectPhone,
    selectContact(selectedContact) {
      setContact(selectedContact);
      selectPhone(selectedContact.phone);
    },
    selectOperator: (id) => setOperatorIdByPhone({ ...operatorIdByPhone, [phone]: id }),
  };
}
