import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, CheckRow, RowGroup } from '@/components/ui';
import { CLOCK_MODES, type ClockMode } from '@domain/clock/game-clock';

type Props = { mode: ClockMode; onChange(mode: ClockMode): void; onClose(): void };

export function ClockModeSheet({ mode, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  function selectMode(value: ClockMode): void {
    onChange(value);
    onClose();
  }

  return (
    <BottomSheet title={t('sheet.clock.title')} message={t('sheet.clock.message')} onClose={onClose}>
      <RowGroup>
        {CLOCK_MODES.map((value) => (
          <CheckRow
            key={value}
            role="radio"
            title={t(`sheet.clock.${value}.name`)}
            subtitle={t(`sheet.clock.${value}.description`)}
            value={value === mode}
            onChange={() => selectMode(value)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
