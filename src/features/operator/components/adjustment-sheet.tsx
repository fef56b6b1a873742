import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet, SegmentedControl, SubmitFooter, TeamSelectField, TextField } from '@/components/ui';
import type { SeasonWithTeams } from '@/features/schedule';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useSchemaForm } from '@/lib/use-schema-form';
import { addPointAdjustmentCallable } from '@domain/season/callables';
import { ADJUSTMENT_DIRECTIONS, adjustmentFormSchema } from '@domain/season/form-schemas';

export function AdjustmentSheet({
  season,
  teams,
  onClose,
}: SeasonWithTeams & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const addAdjustment = useCallable(addPointAdjustmentCallable, { meta: { isErrorShownInline: true } });
  const { control, formState, handleSubmit } = useSchemaForm(adjustmentFormSchema, {
    id,
    teamId: '',
    direction: 'deduct',
    points: '1',
    reason: '',
  });
  const { field: direction } = useController({ control, name: 'direction' });

  function handleSaved(): void {
    showSuccessToast(t('operator.adjustments.saved'));
    onClose();
  }

  const submitForm = handleSubmit((adjustment) =>
    addAdjustment.mutate({ seasonId: season.id, adjustment }, { onSuccess: handleSaved }),
  );

  return (
    <FormSheet title={t('operator.adjustments.add')} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <SegmentedControl
        options={ADJUSTMENT_DIRECTIONS.map((value) => ({
          value,
          label: t(`operator.adjustments.directions.${value}`),
        }))}
        value={direction.value}
        onChange={direction.onChange}
      />
      <View className="flex-row gap-2">
        <TeamSelectField
          control={control}
          name="teamId"
          label={t('operator.adjustments.team')}
          teams={teams}
          className="flex-1"
        />
        <TextField
          control={control}
          name="points"
          label={t('league.rules.points')}
          inputMode="numeric"
          selectTextOnFocus
          className="w-24"
        />
      </View>
      <TextField
        control={control}
        name="reason"
        label={t('operator.adjustments.reason')}
        placeholder={t('operator.adjustments.reasonPlaceholder')}
        hint={t('operator.adjustments.reasonHint')}
        returnKeyType="done"
      />
      <SubmitFooter label={t('common.save')} mutation={addAdjustment} onSubmit={submitForm} />
    </FormSheet>
  );
}
