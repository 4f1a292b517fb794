import BookUser from 'lucide-react-native/icons/book-user';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { formatPhoneNumber } from '../../utils/phone';
import { StripItem } from './StripItem';

const VISIBLE_ITEM_COUNT = 5;
const STRIP_MARGIN = 8;

/** Names the picked contact's number, or adds it after the user's own. */
function mergeContact(numbers, contact) {
  if (!contact) return numbers;
  const [ownNumber, ...otherNumbers] = numbers;
  if (!numbers.some(({ phone }) => phone === contact.phone)) {
    return [ownNumber, { phone: contact.phone, nickname: contact.name }, ...otherNumbers];
  }
  return numbers.map((number) =>
    number.phone === contact.phone
      ? { ...number, nickname: number.nickname ?? contact.name }
      : number,
  );
}

const formatLastDigits = (phone) => formatPhoneNumber(phone).split(' ').slice(2).join(' ');

/** The user's own, recent and saved numbers, which scroll beside a fixed Contacts button. */
export function NumberStrip({ numbers, recipient, onTypeNumber, onOpenContacts }) {
  const { t } = useTranslation('mobile');
  const scrollRef = useRef(null);
  const items = mergeContact(numbers, recipient.contact);
  const selectedIndex = items.findIndex(({ phone }) => phone === recipient.phone);
  const isOverflowing = items.length >= VISIBLE_ITEM_COUNT;
  // Half of the next number shows that the strip scrolls.
  const columnCount = VISIBLE_ITEM_COUNT + (isOverflowing ? 0.5 : 0);
  const itemWidth = (useWindowDimensions().width - 2 * STRIP_MARGIN) / columnCount;

  useEffect(() => {
    if (selectedIndex === -1) return;
    scrollRef.current.scrollTo({ x: Math.max(0, selectedIndex - 2) * itemWidth });
  }, [selectedIndex, itemWidth]);

  return (
    <View className="-mx-2 flex-row">
      <ScrollView
        ref={scrollRef}
        role="radiogroup"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="shrink grow-0"
      >
        {items.map(({ phone, is_own: isOwn, nickname }, index) => (
          <StripItem
            key={phone}
            role="radio"
            aria-checked={index === selectedIndex}
            width={itemWidth}
            label={isOwn ? t('mine') : (nickname ?? formatLastDigits(phone))}
            icon={isOwn ? Smartphone : !nickname && History}
            isSelected={index === selectedIndex}
            onPress={() => recipient.selectPhone(phone)}
          />
        ))}
      </ScrollView>
      {isOverflowing && <View className="mr-1 w-px bg-border" />}
      {items.length < VISIBLE_ITEM_COUNT - 1 && (
        <StripItem
          role="button"
          width={itemWidth}
          label={t('otherNumber')}
          icon={Plus}
          onPress={onTypeNumber}
        />
      )}
      <StripItem
        role="button"
        width={itemWidth}
        label={t('contacts:title')}
        icon={BookUser}
        onPress={onOpenContacts}
      />
    </View>
  );
}
