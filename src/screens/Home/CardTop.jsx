import { useNavigation } from '@react-navigation/native';
import Nfc from 'lucide-react-native/icons/nfc';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Badge, GradientPanel, Icon, Logo, Text } from '../../components';
import { gradients } from '../../constants/colors';
import { ThemeScope } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';

/** The top of the card. Its number starts the reveal, and the rest opens the card's controls. */
export function CardTop({ card }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isFrozen = card.status === 'frozen';
  return (
    <GradientPanel
      colors={isFrozen ? gradients.frozenCard : gradients.card}
      className="mx-3 -mb-6 rounded-t-panel border border-card-edge pb-6"
    >
      <ThemeScope isNight className="h-[54px] flex-row">
        <Pressable
          role="button"
          aria-label={t(isFrozen ? 'openFrozenCard' : 'openCard', { number: card.masked_pan })}
          onPress={() => navigation.navigate('Card')}
          className="flex-1 flex-row items-center justify-between px-5 active:opacity-70"
        >
          <Logo size={24} />
          {isFrozen && <Badge tone="info" icon={Snowflake} label={t('frozen')} />}
        </Pressable>
        {!isFrozen && (
          <Pressable
            role="button"
            aria-label={t('revealCard', { number: card.masked_pan })}
            onPress={() => navigation.navigate('Card', { isRevealing: isOnline })}
            className="flex-row items-center gap-2 px-5 active:opacity-70"
          >
            <Text variant="small" weight="medium" tone="white" className="tracking-wide">
              {card.masked_pan}
            </Text>
            <Icon icon={Nfc} tone="white" size={18} />
          </Pressable>
        )}
      </ThemeScope>
    </GradientPanel>
  );
}
