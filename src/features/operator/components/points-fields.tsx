import type { ReactElement } from 'react';
import { type UseFormSetValue, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section, SegmentedControl } from '@/components/ui';
import { buildPointsFormValues, type SeasonFormValues } from '@domain/season/form-schemas';
import { POINTS_PRESETS } from '@domain/season/rules';

import { NumberRow } from './number-row';
import type { SeasonControl } from '../season-control';

const RESULTS = ['regulationWin', 'overtimeWin', 'overtimeLoss', 'tie'] as const;
const PRESET_NAMES = ['2-1-0', '3-2-1-0'] as const;

type Props = { control: SeasonControl; setValue: UseFormSetValue<SeasonFormValues> };

export function PointsFields({ control, setValue }: Props): ReactElement {
  const { t } = useTranslation();
  const points = useWatch({ control, name: 'rules.points' });
  const selectedPresetName = PRESET_NAMES.find((name) =>
    RESULTS.every((result) => String(POINTS_PRESETS[name][result]) === points[result]),
  );

  return (
    <Section title={t('league.rules.points')} caption={t('operator.rules.pointsCaption')}>
      <SegmentedControl
        options={PRESET_NAMES.map((name) => ({ value: name, label: name }))}
        value={selectedPresetName ?? null}
        onChange={(name) =>
          setValue('rules.points', buildPointsFormValues(POINTS_PRESETS[name]), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <RowGroup>
        {RESULTS.map((result) => (
          <NumberRow
            key={result}
            control={control}
            name={`rules.points.${result}`}
            label={t(`league.rules.results.${result}`)}
            unit={t('operator.units.points')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
