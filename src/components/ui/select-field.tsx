import { type ReactElement, use } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { useDisclosure } from '@/lib/use-disclosure';
import { getFieldErrorText } from '@/lib/use-schema-form';
import { COLORS, FONTS, MAX_FONT_SCALE, RADII, SPACING } from '@/theme/tokens';

import { IsInBottomSheetContext } from './bottom-sheet';
import { Field, type FormFieldProps } from './field';
import { Icon } from './icon';
import type { Option } from './option';
import { OptionSheet } from './option-sheet';
import { Text } from './text';

// Dropdown opens downwards whatever its height, and a sheet leaves little room below a field.
const MAX_MENU_HEIGHTS = { screen: 300, sheet: 190 };

const styles = StyleSheet.create({
  control: {
    minHeight: SPACING.control,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: COLORS.border,
    backgroundColor: COLORS.fillSubtle,
  },
  invalidControl: { borderColor: COLORS.danger },
  menu: {
    // Dropdown adds Android's status bar height to a position that includes it in an edge-to-edge window.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surfaceRaised,
  },
  text: { fontSize: 16, color: COLORS.textPrimary },
  placeholder: { fontSize: 16, color: COLORS.textTertiary },
  // Only the control's content responds to touches, so the padding belongs to the content.
  content: { paddingVertical: 14, paddingLeft: 16, lineHeight: 22 },
});

type SelectOption = Option<string | number> & { leading?: ReactElement };

function renderOption({ leading, label }: SelectOption): ReactElement {
  return (
    <View className="min-h-control flex-row items-center gap-2 px-4 py-2">
      {leading}
      <Text className="flex-1">{label}</Text>
    </View>
  );
}

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  options: SelectOption[];
};

/**
 * One of many options, as a dropdown. Dropdown wraps its whole menu in one accessibility element, inside which
 * VoiceOver cannot focus an option, so a screen reader's activation opens the options in a sheet instead.
 */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const maxMenuHeight = MAX_MENU_HEIGHTS[use(IsInBottomSheetContext) ? 'sheet' : 'screen'];
  const optionSheet = useDisclosure();
  const placeholder = t('common.select');
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <Field {...labelProps} errorText={getFieldErrorText(fieldState.error)}>
      <View
        accessible
        role="button"
        aria-label={`${labelProps.label}, ${selectedOption?.label ?? placeholder}`}
        // iOS reports the activation as a tap, and Android as this action.
        accessibilityActions={[{ name: 'activate', label: placeholder }]}
        onAccessibilityAction={optionSheet.open}
        onAccessibilityTap={optionSheet.open}
      >
        <View importantForAccessibility="no-hide-descendants">
          <Dropdown
            accessibilityLabel={labelProps.label}
            data={options}
            labelField="label"
            valueField="value"
            value={field.value}
            onChange={(option: SelectOption) => field.onChange(option.value)}
            onFocus={Keyboard.dismiss}
            placeholder={placeholder}
            maxHeight={maxMenuHeight}
            autoScroll={false}
            fontFamily={FONTS.regular}
            activeColor={COLORS.accentTint}
            style={[styles.control, fieldState.invalid && styles.invalidControl]}
            containerStyle={styles.menu}
            selectedTextStyle={[styles.text, styles.content]}
            selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
            placeholderStyle={[styles.placeholder, styles.content]}
            renderItem={renderOption}
            renderLeftIcon={() =>
              selectedOption?.leading ? <View className="-mr-2 pl-4">{selectedOption.leading}</View> : null
            }
            renderRightIcon={() => (
              <View className="pr-4">
                <Icon name="chevron-down" size={16} color="tertiary" />
              </View>
            )}
          />
        </View>
      </View>
      {optionSheet.isOpen && (
        <OptionSheet
          title={labelProps.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={optionSheet.close}
        />
      )}
    </Field>
  );
}
