import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '../context/ThemeContext';
import { LogoWatermark } from './Logo';
import { ScreenStatusBar } from './Screen';
import { ScreenBody } from './ScreenBody';
import { BackButton } from './ScreenHeader';
import { Text } from './Text';

const STEPS = [1, 2, 3, 4];

export function StepProgress({ step }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.step', { step, total: STEPS.length })}
      className="flex-1 flex-row items-center gap-1"
    >
      {STEPS.map((number) => (
        <View
          key={number}
          className={`h-1 flex-1 rounded-full ${number <= step ? 'bg-brand' : 'bg-border'}`}
        />
      ))}
      <Text variant="small" weight="semibold" tone="muted" className="pl-3 pr-2">
        {`${step}/${STEPS.length}`}
      </Text>
    </View>
  );
}

/**
 * The onboarding layout: a dark header over a sheet. `leading` replaces the back button, and `step`
 * (1 to 4) is optional. The other props are those of `ScreenBody`.
 */
export function StepScreen({ step, title, subtitle, leading = <BackButton />, ...bodyProps }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-ink">
      <ThemeScope
        isNight
        className="gap-3 px-4 pb-3"
        style={{ paddingTop: Math.max(insets.top, 8) + 4 }}
      >
        <ScreenStatusBar />
        <LogoWatermark size={230} style={{ right: -70, bottom: -110 }} />
        <View className="min-h-11 flex-row items-center gap-4">
          {leading}
          {Boolean(step) && <StepProgress step={step} />}
        </View>
        {Boolean(title) && (
          <View className="gap-1.5 px-1 pb-2">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {Boolean(subtitle) && <Text tone="muted">{subtitle}</Text>}
          </View>
        )}
      </ThemeScope>
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-background">
        <ScreenBody paddingTop={20} {...bodyProps} />
      </View>
    </View>
  );
}
