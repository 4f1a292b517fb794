import { useField } from 'formik';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';

/** A `TextInput` in the app's font and colours, with no frame. */
export function BareInput({ className = '', style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.6}
      className={`min-w-0 p-0 font-medium placeholder:text-muted ${className}`}
      // A line height would shift the text of an iOS input. The frame shows the focus.
      style={[{ color: colors.text, fontSize: 17, outlineWidth: 0, outlineStyle: 'solid' }, style]}
      {...inputProps}
    />
  );
}

export function TextField({
  ref,
  label,
  error,
  hint,
  prefix,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }
  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame
      error={error}
      hint={hint}
      isFocused={isFocused}
      trailing={trailing}
      className={className}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        className="flex-1 px-4 py-2"
      >
        <Text variant="caption" tone="muted" aria-hidden>
          {label}
        </Text>
        <View className="flex-row items-center gap-1.5">
          {Boolean(prefix) && (
            <Text weight="medium" style={{ fontSize: 17, lineHeight: 24 }}>
              {prefix}
            </Text>
          )}
          <BareInput
            ref={inputRef}
            aria-label={label}
            onFocus={handleFocus}
            onBlur={handleBlur}
            className="min-h-6 flex-1"
            {...inputProps}
          />
        </View>
      </Pressable>
    </FieldFrame>
  );
}

/** A `TextField` bound to Formik field `name`. Its Yup messages are translation keys. */
export function FormTextField({ name, formatText = (text) => text, ...fieldProps }) {
  const { t } = useTranslation();
  const [field, meta, helpers] = useField(name);
  return (
    <TextField
      value={field.value}
      onChangeText={(text) => helpers.setValue(formatText(text))}
      onBlur={() => helpers.setTouched(true)}
      error={meta.touched && meta.error ? t(meta.error) : undefined}
      {...fieldProps}
    />
  );
}
