import CreditCard from 'lucide-react-native/icons/credit-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  GroupLabel,
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  SkeletonRows,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedCards } from '../../services/savedCards';
import { BankCardRow } from './BankCardRow';
import { DeleteCardSheet } from './DeleteCardSheet';
import { RenameCardSheet } from './RenameCardSheet';

const PURPOSES = ['topup', 'transfer_dest'];

/** The saved cards of both purposes, with rename and delete. */
export function SavedCardsSection() {
  const { t } = useTranslation('topUp');
  const savedCards = useSavedCards();
  // The card stays set while its sheet slides away.
  const [{ card, action }, setSelection] = useState({});
  const closeSheet = () => setSelection({ card });

  return (
    <View className="gap-3">
      <QueryView query={savedCards} skeleton={<SkeletonRows count={2} />}>
        {(cards) =>
          cards.length === 0 ? (
            <>
              <GroupLabel>{t('saved.title')}</GroupLabel>
              <RowGroup>
                <ListRow
                  icon={CreditCard}
                  title={t('saved.emptyTitle')}
                  subtitle={t('saved.emptyDescription')}
                  numberOfLines={3}
                />
              </RowGroup>
            </>
          ) : (
            PURPOSES.map((purpose) => (
              <CardGroup
                key={purpose}
                title={t(`saved.purposes.${purpose}`)}
                cards={cards.filter((savedCard) => savedCard.purpose === purpose)}
                onSelect={setSelection}
              />
            ))
          )
        }
      </QueryView>
      <RenameCardSheet card={card} isVisible={action === 'rename'} onClose={closeSheet} />
      <DeleteCardSheet card={card} isVisible={action === 'delete'} onClose={closeSheet} />
    </View>
  );
}

function CardGroup({ title, cards, onSelect }) {
  const { t } = useTranslation('topUp');
  const isOnline = useIsOnline();
  if (cards.length === 0) return null;

  const renderAction = (card, action, icon, tone) => (
    <IconButton
      icon={icon}
      label={t(`saved.${action}`, { card: card.masked_pan })}
      tone={tone}
      isPlain
      isDisabled={!isOnline}
      iconProps={{ size: 20 }}
      onPress={() => onSelect({ card, action })}
    />
  );
  return (
    <>
      <GroupLabel>{title}</GroupLabel>
      <RowGroup>
        {cards.map((card) => (
          <BankCardRow
            key={card.id}
            card={card}
            action={
              <View className="-mr-2 flex-row">
                {renderAction(card, 'rename', Pencil, 'muted')}
                {renderAction(card, 'delete', Trash, 'danger')}
              </View>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
