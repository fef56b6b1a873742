import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getCurrentLanguage } from '@/i18n';
import type { DateTimePickerProps } from '@/services/services';
import { COLORS } from '@/theme/tokens';
import { formatSeoulTime, getSeoulDate, parseSeoulTime } from '@domain/time/seoul-time';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';

const TIME_ZONE = 'Asia/Seoul';

type DialogProps = Pick<DateTimePickerProps, 'mode' | 'onCancel'> & {
  date: Date;
  onConfirm(date: Date): void;
};

function AndroidDialog({ mode, date, onConfirm, onCancel }: DialogProps): ReactElement {
  // The library resets the open dialog to `date` whenever a handler changes identity.
  const [handlers] = useState({
    onValueChange: (_event: unknown, pickedDate: Date) => onConfirm(pickedDate),
    onDismiss: onCancel,
  });
  return <DateTimePicker mode={mode} value={date} timeZoneName={TIME_ZONE} is24Hour {...handlers} />;
}

/** Android's dialog, or the iOS calendar or wheel in a bottom sheet. */
export function NativeDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(
    () =>
      new Date(
        mode === 'date' ? parseSeoulTime(value, '12:00') : parseSeoulTime(getSeoulDate(Date.now()), value),
      ),
  );

  function confirmDate(pickedDate: Date): void {
    const time = pickedDate.getTime();
    onConfirm(mode === 'date' ? getSeoulDate(time) : formatSeoulTime(time, 'time', 'en'));
  }

  if (Platform.OS === 'android') {
    return <AndroidDialog mode={mode} date={date} onConfirm={confirmDate} onCancel={onCancel} />;
  }
  return (
    <BottomSheet title={title} onClose={onCancel} isContentDraggable={false}>
      <DateTimePicker
        mode={mode}
        value={date}
        timeZoneName={TIME_ZONE}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={getCurrentLanguage()}
        themeVariant="dark"
        accentColor={COLORS.accent}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
      <Button label={t('common.done')} onPress={() => confirmDate(date)} />
    </BottomSheet>
  );
}
