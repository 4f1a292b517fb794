import BookUser from 'lucide-react-native/icons/book-user';
import History from 'lucide-react-native/icons/history';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Avatar, Icon, Text } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import { formatPhoneNumber } from '../../utils/phone';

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
export function NumberStrip({ numbers, recipient, onOpenContacts }) {
  const { t } = useTranslation('mobile');
  const scrollRef = useRef(null);
  const items = mergeContact(numbers, recipient.contact);
  const selectedIndex = items.findIndex(({ phone }) => phone === recipient.phone);
  // When the numbers overflow, half of the next one shows that they scroll.
  const columnCount = VISIBLE_ITEM_COUNT + (items.length >= VISIBLE_ITEM_COUNT ? 0.5 : 0);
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

/** Draws `icon`, or the initials of `label` when there is none. */
function StripItem({ label, icon, width, isSelected = false, ...pressableProps }) {
  const size = useIsCompact() ? 38 : 50;
  return (
    <Pressable className="items-center active:opacity-60" style={{ width }} {...pressableProps}>
      <View
        className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-background'}`}
      >
        {icon ? (
          <View
            className={`items-center justify-center rounded-full ${isSelected ? 'bg-accent-soft' : 'bg-surface'}`}
            style={{ width: size, height: size }}
          >
            <Icon icon={icon} tone={isSelected ? 'accent' : 'text'} />
          </View>
        ) : (
          <Avatar name={label} size={size} />
        )}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        tone={isSelected ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="mt-0.5 px-0.5"
      >
        {label}
      </Text>
    </Pressable>
  );
}
