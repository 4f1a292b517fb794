import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Icon, ListRow } from '../../components';
import { formatPhoneNumber } from '../../utils/phone';

/** A contact with several mobiles expands to a row for each. */
export function ContactRow({ contact: { name, phones }, onSelect }) {
  const { t } = useTranslation('contacts');
  const [isExpanded, setIsExpanded] = useState(false);
  const rowProps = { leading: <Avatar name={name} />, title: name, numberOfLines: 1 };

  if (phones.length === 1) {
    return (
      <ListRow
        {...rowProps}
        subtitle={formatPhoneNumber(phones[0])}
        trailing={null}
        onPress={() => onSelect({ name, phone: phones[0] })}
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={t('numberCount', { count: phones.length })}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={20} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        phones.map((phone) => (
          <ListRow
            key={phone}
            leading={
              <View className="w-11 items-center">
                <Icon icon={Smartphone} tone="accent" size={20} />
              </View>
            }
            title={formatPhoneNumber(phone)}
            onPress={() => onSelect({ name, phone })}
          />
        ))}
    </>
  );
}
