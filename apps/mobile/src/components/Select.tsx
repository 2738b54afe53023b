import { useContext, useState } from 'react';
import { Platform, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { radius } from '@/theme/tokens';
import { SchemeContext, themedStyles } from '@/theme/useTheme';
import type { Option } from './Chip';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

const Chevron = () => <Icon name="down" colour="muted" size={18} />;

/** The platform's own picker. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value>) {
  const { box, focused, wrong, input } = useFieldStyles();
  const [hasFocus, setHasFocus] = useState(false);
  const styles = useStyles();
  const isDark = useContext(SchemeContext) === 'dark';
  const chosen = options.find((option) => option.value === value);
  const text = { ...input, ...styles.text };
  return (
    <Field {...field}>
      <View style={[box, styles.box, hasFocus && focused, Boolean(field.error) && wrong]}>
        <PickerSelect
          items={[...options]}
          value={value}
          // A browser reports the choice as text, so the option is found by its place.
          onValueChange={(_, index) => options[index] && onChange(options[index].value)}
          placeholder={{}}
          useNativeAndroidPickerStyle={false}
          darkTheme={isDark}
          Icon={Chevron}
          pickerProps={{
            accessibilityLabel: field.label,
            onFocus: () => setHasFocus(true),
            onBlur: () => setHasFocus(false),
          }}
          // On Android the wrapper does nothing, and would hide the real picker from TalkBack.
          fixAndroidTouchableBug
          touchableWrapperProps={Platform.select({
            ios: {
              accessibilityLabel: field.label,
              accessibilityRole: 'button',
              accessibilityValue: { text: chosen?.label },
            },
          })}
          style={{
            inputIOS: text,
            inputAndroid: text,
            inputWeb: { ...text, ...WEB_SELECT },
            iconContainer: styles.chevron,
            inputIOSContainer: styles.untouchable,
          }}
        />
      </View>
    </Field>
  );
}

const WEB_SELECT = { appearance: 'none', borderWidth: 0, textOverflow: 'ellipsis' } as object;

const useStyles = themedStyles((palette) => ({
  box: { flexDirection: 'column', alignItems: 'stretch' },
  text: {
    flex: undefined,
    paddingRight: 40,
    borderRadius: radius.tile,
    backgroundColor: palette.card,
  },
  chevron: { top: 0, bottom: 0, right: 14, justifyContent: 'center', pointerEvents: 'none' },
  untouchable: { pointerEvents: 'none' },
}));
