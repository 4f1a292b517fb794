import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-brand', tone: 'ink' },
  secondary: { background: 'bg-surface', tone: 'text' },
  soft: { background: 'bg-accent-soft', tone: 'accent' },
  danger: { background: 'bg-danger-soft', tone: 'danger' },
  disabled: { background: 'bg-border', tone: 'muted' },
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isSmall = false,
  isDisabled = false,
  isLoading = false,
  className = '',
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { background, tone } = VARIANTS[isDisabled ? 'disabled' : variant];
  const sizeClasses = isSmall ? 'min-h-11 px-5' : 'min-h-14 px-6';
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${sizeClasses} ${background} ${className}`}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isLoading && icon && <Icon icon={icon} tone={tone} size={20} />}
      <Text
        variant={isSmall ? 'small' : 'body'}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TextButton({
  label,
  onPress,
  icon,
  tone = 'accent',
  variant = 'small',
  isDisabled = false,
  className = '',
  ...pressableProps
}) {
  const currentTone = isDisabled ? 'muted' : tone;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60 ${className}`}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} tone={currentTone} size={16} />}
      <Text variant={variant} weight="semibold" tone={currentTone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** A round button. `isPlain` removes its background, for use inside a field or a row. */
export function IconButton({
  icon,
  label,
  onPress,
  tone = 'text',
  isPlain = false,
  isDisabled = false,
  iconProps,
  children,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isPlain ? '' : 'bg-surface'}`}
      {...pressableProps}
    >
      <Icon icon={icon} tone={isDisabled ? 'control' : tone} {...iconProps} />
      {children}
    </Pressable>
  );
}
