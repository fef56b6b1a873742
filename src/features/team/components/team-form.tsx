import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROUND_PHOTO_SIZE, RoundPhotoPicker } from '@/components/photo';
import { DiscardGuard, FormContent, SubmitFooter, TeamLogo, Text, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { LIMITS } from '@domain/limits';
import type { TeamSummary } from '@domain/team/types';

import { type SaveTeamMutation, teamFormSchema, type TeamFormValues } from '../hooks';

type Props = {
  team: TeamSummary;
  submitLabel: string;
  saveTeam: SaveTeamMutation;
  onSaved(values: TeamFormValues): void;
  /** Shown below the fields. */
  children?: ReactNode;
};

export function TeamForm({ team, submitLabel, saveTeam, onSaved, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(teamFormSchema, {
    name: team.name,
    shortName: team.shortName,
    logo: team.logoKey === null ? null : { key: team.logoKey },
  });
  const { field: logoField } = useController({ control, name: 'logo' });
  const shieldText = useWatch({ control, name: 'shortName' }).trim().slice(0, LIMITS.team.shortNameMaxLength);
  const submitForm = handleSubmit((values) => saveTeam.mutate(values, { onSuccess: () => onSaved(values) }));

  return (
    <FormContent footer={<SubmitFooter label={submitLabel} mutation={saveTeam} onSubmit={submitForm} />}>
      <View className="gap-2.5">
        <RoundPhotoPicker
          label={t('team.form.logo')}
          photo={logoField.value}
          onChange={logoField.onChange}
          placeholder={
            <TeamLogo
              team={{ id: team.id, shortName: shieldText || '?', logoKey: null }}
              size={ROUND_PHOTO_SIZE}
            />
          }
        />
        <Text variant="caption" color="tertiary" className="text-center">
          {t(logoField.value ? 'team.form.logo' : 'team.form.logoHint')}
        </Text>
      </View>
      <TextField
        control={control}
        name="name"
        label={t('team.form.name')}
        placeholder={t('team.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('shortName')}
      />
      <TextField
        control={control}
        name="shortName"
        label={t('team.form.shortName')}
        placeholder={t('team.form.shortNamePlaceholder')}
        hint={t('team.form.shortNameHint', {
          min: LIMITS.team.shortNameMinLength,
          max: LIMITS.team.shortNameMaxLength,
        })}
        autoCorrect={false}
        returnKeyType="done"
      />
      {children}
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !saveTeam.isSuccess} />
    </FormContent>
  );
}
