import { BottomSheet, Button } from '@/components/ui';
import type { DateTimePickerProps } from '@/services/services';
import { COLORS, FONTS, RADII } from '@/theme/tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_STYLE = {
  padding: 16,
  border: 'none',
  borderRadius: RADII.control,
  background: COLORS.fill,
  color: COLORS.textPrimary,
  font: `18px ${FONTS.regular}`,
};

export function PreviewDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        type={mode}
        defaultValue={value}
        style={INPUT_STYLE}
        onChange={(event) => setPickedValue(event.target.value)}
      />
      <Button
        label={t('common.done')}
        isDisabled={pickedValue === ''}
        onPress={() => onConfirm(pickedValue)}
      />
    </BottomSheet>
  );
}
