import type { ReactElement } from 'react';
import { useController, type UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, DateTimeField, SwitchRow, TextField } from '@/components/ui';
import type { SeasonFormValues } from '@domain/season/form-schemas';

import type { SeasonControl } from '../season-control';

type Props = { control: SeasonControl; setFocus: UseFormSetFocus<SeasonFormValues> };

export function SeasonDetailsFields({ control, setFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: active } = useController({ control, name: 'active' });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('operator.season.name')}
        placeholder={t('operator.season.namePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('divisionName')}
      />
      <TextField
        control={control}
        name="divisionName"
        isOptional
        label={t('operator.season.division')}
        placeholder={t('operator.season.divisionPlaceholder')}
        hint={t('operator.season.divisionHint')}
        returnKeyType="done"
      />
      <DateTimeField control={control} name="startsOn" mode="date" label={t('operator.season.startsOn')} />
      <DateTimeField control={control} name="endsOn" mode="date" label={t('operator.season.endsOn')} />
      <Card>
        <SwitchRow
          title={t('league.list.active')}
          subtitle={t('operator.season.activeHint')}
          value={active.value}
          onChange={active.onChange}
        />
      </Card>
    </>
  );
}
