import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui';
import { CLOCK_MODES, type ClockMode } from '@domain/clock/game-clock';

type Props = { mode: ClockMode; onChange(mode: ClockMode): void; onClose(): void };

export function ClockModeSheet({ mode, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const options = CLOCK_MODES.map((value) => ({
    value,
    label: t(`sheet.clock.${value}.name`),
    description: t(`sheet.clock.${value}.description`),
  }));

  return (
    <OptionSheet
      title={t('sheet.clock.title')}
      message={t('sheet.clock.message')}
      options={options}
      value={mode}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
