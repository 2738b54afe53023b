import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { font, radius, size, space } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone, where the field explains itself. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A label above any control, with its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="small" colour="coral" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" colour="muted" aria-live="polite">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error }}>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} colour="muted" size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

export const useFieldStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.sky, boxShadow: `0 0 0 3px ${palette.skyTint}` },
  wrong: { borderColor: palette.coral },
  icon: { paddingLeft: space.lg, marginRight: -space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    fontFamily: font.body,
    fontSize: 17,
    color: palette.ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
}));
