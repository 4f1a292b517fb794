import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Sheet, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';

function formatShare(amountMinor, spentMinor) {
  const percent = Math.round((amountMinor / spentMinor) * 100);
  return percent === 0 ? '<1%' : `${percent}%`;
}

/** Lists every spending category of a month. Each opens its transactions. */
export function SpendingSheet({ isVisible, onClose, categories, spentMinor }) {
  const { t } = useTranslation('history');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();

  function openCategory({ label, filters }) {
    onClose();
    navigation.navigate('TransactionList', { title: label, filters });
  }
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('summary.title')}>
      <RowGroup>
        {categories.map((category) => (
          <ListRow
            key={category.key}
            icon={category.icon}
            title={category.label}
            subtitle={formatShare(category.amountMinor, spentMinor)}
            trailing={
              <Text weight="semibold" isTabular>
                {formatMoney(category.amountMinor)}
              </Text>
            }
            onPress={() => openCategory(category)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
