import { type ComponentType, type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { useServices } from '@/services/services';
import { applyOpacity, COLORS, FONTS, MAX_FONT_SCALE } from '@/theme/tokens';

import { IsInBottomSheetContext } from './bottom-sheet';

const TEXT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  paddingVertical: 13,
  color: COLORS.textPrimary,
  fontFamily: FONTS.regular,
  fontSize: 16,
};
const SINGLE_LINE_HEIGHT = 50;
const MULTILINE_HEIGHT = 120;
// Longer text scrolls inside the box, so that the field's error stays in view.
const MAX_HEIGHT = 260;
// Android paints the selection in exactly this colour, where iOS applies its own opacity.
const SELECTION_COLOR = Platform.OS === 'android' ? applyOpacity(COLORS.accent, 0.35) : COLORS.accent;

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export type InputProps = NativeInputProps & {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  minHeight?: number;
};

/** The bordered text box inside TextField and SearchField. */
export function Input({
  leading,
  trailing,
  hasError = false,
  multiline,
  minHeight = multiline ? MULTILINE_HEIGHT : SINGLE_LINE_HEIGHT,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { SheetTextInput } = useServices();
  const NativeInput: ComponentType<NativeInputProps> = use(IsInBottomSheetContext)
    ? SheetTextInput
    : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const focusBorder = isFocused ? 'border-accent' : 'border-border';

  return (
    <View
      className={`flex-row items-center gap-2 rounded-control border bg-fillSubtle px-4 ${hasError ? 'border-danger' : focusBorder}`}
    >
      {leading}
      <NativeInput
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={COLORS.textTertiary}
        selectionColor={SELECTION_COLOR}
        selectionHandleColor={COLORS.accent}
        cursorColor={COLORS.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[TEXT_STYLE, { minHeight, maxHeight: MAX_HEIGHT }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
