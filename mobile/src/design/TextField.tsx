import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { AppText, Caption } from './AppText';
import { Column, Row } from './layout';
import { fontFamilies, radius, spacing } from './tokens';
import { useTheme } from './useTheme';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Caption role="alert" aria-live="polite" tone="danger">
      {message}
    </Caption>
  );
}

/** The line below a field. `error` replaces `hint`. */
export function FieldMessage({ hint, error }: { hint?: string; error?: string }) {
  if (error) return <FieldError message={error} />;
  return hint ? <Caption>{hint}</Caption> : null;
}

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label is still spoken. */
  isLabelHidden?: boolean;
  /** For the one value that a screen is about. */
  isLarge?: boolean;
  unit?: string;
  hint?: string;
  error?: string;
  /** Marks the field when the caller shows the error elsewhere. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  isLarge = false,
  unit,
  hint,
  error,
  isInvalid = Boolean(error),
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? colors.primary : colors.border;
  return (
    <Column style={styles.field}>
      {!isLabelHidden && <Caption aria-hidden>{label}</Caption>}
      <Row
        style={[
          styles.frame,
          {
            backgroundColor: colors.background,
            borderColor: isInvalid ? colors.danger : restingColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.mutedText}
          maxFontSizeMultiplier={isLarge ? 1.3 : 2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isLarge && styles.large,
            { color: colors.text },
          ]}
        />
        {unit ? (
          <AppText tone="mutedText" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </Row>
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

/** Holds text, so that a half-typed number is kept. Parse it with the formatter's `parseInput`. */
export function NumberField(props: TextFieldProps) {
  // The iOS decimal pad has no return key. `enterKeyHint` adds a Done button above it.
  return (
    <TextField
      inputMode="decimal"
      enterKeyHint="done"
      maxLength={12}
      selectTextOnFocus
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { borderWidth: 1.5, borderRadius: radius.md, paddingHorizontal: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.gap,
    fontFamily: fontFamilies.semibold,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 84,
    textAlignVertical: 'top',
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  large: { fontFamily: fontFamilies.bold, fontSize: 32, paddingVertical: 6 },
  unit: { flexShrink: 0 },
});
