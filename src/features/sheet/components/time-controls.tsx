import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Text } from '@/components/ui';
import { formatPeriod } from '@/features/game';
import { splitKeypadDisplay } from '@domain/clock/keypad-digits';
import { type Period, PERIODS } from '@domain/sheet/types';

import type { UpdateEntry } from '../event-entry';

type ChipsProps = { period: Period; updateEntry: UpdateEntry };

export const PeriodChips = memo(function PeriodChips({ period, updateEntry }: ChipsProps): ReactElement {
  return (
    <View role="radiogroup" className="flex-row gap-1">
      {PERIODS.map((value) => (
        <Chip
          key={value}
          label={formatPeriod(value, 'short')}
          isSelected={value === period}
          onPress={() => updateEntry((entry) => ({ ...entry, period: value }))}
        />
      ))}
    </View>
  );
});

export function TimeDisplay({ digits }: { digits: string }): ReactElement {
  const { t } = useTranslation();
  const { padding, typed } = splitKeypadDisplay(digits);
  return (
    <View
      accessible
      role="timer"
      aria-live="polite"
      aria-label={t('sheet.entry.time', { time: padding + typed })}
      className="border-b-2 border-accent"
    >
      <Text variant="numeralLarge">
        <Text variant="numeralLarge" color="tertiary">
          {padding}
        </Text>
        {typed}
      </Text>
    </View>
  );
}
