import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, Chip, Icon, Logo, Screen, Text } from '../../components';
import { LanguageSheet } from '../../features/language/LanguageSheet';
import { useIsCompact } from '../../hooks/useIsCompact';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { openTerms } from '../../services/terms';
import { WelcomeCards } from './WelcomeCards';

const BENEFIT_ICONS = { cashback: Coins, data: Wifi, free: BadgeCheck };

export function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const isCompact = useIsCompact();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  const header = (
    <View className="flex-row items-center justify-between py-1 pl-5 pr-4">
      <Logo size={30} />
      <Chip
        icon={Globe}
        label={LANGUAGE_NAMES[i18n.language]}
        hasMenu
        onPress={() => setIsLanguageSheetVisible(true)}
      />
    </View>
  );
  const footer = (
    <View className="-mb-2">
      <Button label={t('welcome.continue')} onPress={() => navigation.navigate('Phone')} />
      <TermsLink />
    </View>
  );

  return (
    <Screen isNight hasOfflineBanner={false} header={header} footer={footer}>
      <WelcomeCards />
      <View className={`gap-3 px-1 ${isCompact ? 'pb-2' : 'pb-12'}`}>
        <Text
          role="heading"
          variant="title"
          className="pb-1"
          style={!isCompact && { fontSize: 34, lineHeight: 40 }}
        >
          {t('welcome.title')}
        </Text>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <View key={name} className="flex-row items-center gap-3">
            <Icon icon={icon} tone="accent" size={20} />
            <Text className="flex-1">{t(`welcome.benefits.${name}`)}</Text>
          </View>
        ))}
      </View>
      <LanguageSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </Screen>
  );
}

function TermsLink() {
  const { t, i18n } = useTranslation('auth');
  const terms = <Text variant="caption" tone="muted" className="underline" />;
  return (
    <Pressable
      role="link"
      onPress={() => openTerms(i18n.language)}
      className="min-h-11 justify-center active:opacity-60"
    >
      <Text variant="caption" tone="muted" className="text-center">
        <Trans t={t} i18nKey="welcome.terms" components={{ terms }} />
      </Text>
    </Pressable>
  );
}
