import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import { Platform, TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import {
  createStyles,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../../theme';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { SheetStateContext } from './Sheet';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

// A sheet moves above the keyboard only when its own input component has the focus.
const SheetInput = Platform.select({
  native: BottomSheetTextInput as ComponentType<InputProps>,
  default: TextInput as ComponentType<InputProps>,
});

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  autoFocus,
  ref,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const sheetState = useContext(SheetStateContext);
  const Input: ComponentType<InputProps> = sheetState ? SheetInput : TextInput;
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  // Focusing a field that is still sliding in displaces its sheet.
  useEffect(() => {
    if (autoFocus && sheetState === 'open') {
      inputRef.current?.focus();
    }
  }, [autoFocus, sheetState]);

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      style={containerStyle}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color="textSecondary" />
        </View>
      )}
      <Input
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...props}
        ref={inputRef}
        autoFocus={autoFocus && !sheetState}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, icon && styles.inputAfterIcon, style]}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * sizes.border,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
}));
