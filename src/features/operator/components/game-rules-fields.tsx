import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui';

import { NumberRow } from './number-row';
import type { SeasonControl } from '../season-control';

const FIELDS = [
  { name: 'periodMinutes', unit: 'minutes' },
  { name: 'overtimeMinutes', unit: 'minutes' },
  { name: 'forfeitScore', unit: 'goals' },
] as const;

export function GameRulesFields({ control }: { control: SeasonControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('operator.rules.game')}>
      <RowGroup>
        {FIELDS.map(({ name, unit }) => (
          <NumberRow
            key={name}
            control={control}
            name={`rules.${name}`}
            label={t(`operator.rules.${name}`)}
            unit={t(`operator.units.${unit}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
