import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { playSelectionHaptic } from '@/lib/haptics';
import type { ClockMode } from '@domain/clock/game-clock';
import { appendKeypadDigit } from '@domain/clock/keypad-digits';

import type { UpdateEntry } from '../event-entry';

const FULL_KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['clockMode', '0', 'backspace'],
];
const COMPACT_KEY_ROWS = [
  ['1', '2', '3', '4', '5', 'backspace'],
  ['6', '7', '8', '9', '0', 'clockMode'],
];
const KEY_CLASS = 'h-touch flex-1 items-center justify-center rounded-[14px]';

type Props = { clockMode: ClockMode; isCompact: boolean; updateEntry: UpdateEntry; onClockModePress(): void };

/** It does not receive the digits, so typing does not render it again. */
export const TimeKeypad = memo(function TimeKeypad({
  clockMode,
  isCompact,
  updateEntry,
  onClockModePress,
}: Props): ReactElement {
  const { t } = useTranslation();

  function changeDigits(getDigits: (digits: string) => string): void {
    playSelectionHaptic();
    updateEntry((entry) => ({ ...entry, digits: getDigits(entry.digits) }));
  }

  function renderKey(key: string): ReactElement {
    if (key === 'clockMode') {
      return (
        <Touchable
          key={key}
          label={`${t('sheet.clock.title')}, ${t(`sheet.clock.${clockMode}.name`)}`}
          onPress={onClockModePress}
          className={KEY_CLASS}
        >
          <Icon name="timer-outline" size={17} color="secondary" />
          <Text variant="micro" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
            {t(`sheet.clock.${clockMode}.${isCompact ? 'shortName' : 'name'}`)}
          </Text>
        </Touchable>
      );
    }
    if (key === 'backspace') {
      return (
        <Touchable
          key={key}
          label={t('sheet.entry.backspace')}
          onPress={() => changeDigits((digits) => digits.slice(0, -1))}
          onLongPress={() => changeDigits(() => '')}
          className={`${KEY_CLASS} bg-surfaceRaised`}
        >
          <Icon name="backspace-outline" size={22} />
        </Touchable>
      );
    }
    return (
      <Touchable
        key={key}
        label={key}
        onPress={() => changeDigits((digits) => appendKeypadDigit(digits, key))}
        className={`${KEY_CLASS} bg-surfaceRaised`}
      >
        <Text variant="numeralMedium">{key}</Text>
      </Touchable>
    );
  }

  return (
    <View className="gap-1.5">
      {(isCompact ? COMPACT_KEY_ROWS : FULL_KEY_ROWS).map((keys, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1.5">
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});
