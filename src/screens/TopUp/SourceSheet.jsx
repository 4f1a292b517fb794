import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListRow, RowGroup, Sheet } from '../../components';
import { BankCardRow } from '../../features/savedCards/BankCardRow';

export function SourceSheet({ isVisible, onClose, cards, selectedId, onSelect, onAddCard }) {
  const { t } = useTranslation('topUp');
  const isAddingCardRef = useRef(false);

  function handleAddCard() {
    isAddingCardRef.current = true;
    onClose();
  }
  // iOS shows one modal at a time, so the next sheet opens once this one is hidden.
  function handleHidden() {
    if (isAddingCardRef.current) onAddCard();
    isAddingCardRef.current = false;
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} onHidden={handleHidden} title={t('saved.title')}>
      <View role="radiogroup">
        <RowGroup>
          {cards.map((card) => (
            <BankCardRow
              key={card.id}
              card={card}
              role="radio"
              aria-checked={card.id === selectedId}
              trailing={card.id === selectedId && <Icon icon={CircleCheck} tone="accent" />}
              onPress={() => onSelect(card)}
            />
          ))}
        </RowGroup>
      </View>
      <RowGroup>
        <ListRow icon={Plus} iconTone="accent" title={t('newCard')} onPress={handleAddCard} />
      </RowGroup>
    </Sheet>
  );
}
