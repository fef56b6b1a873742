import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, IconButton, ListRow, RowGroup, TeamLogo } from '@/components/ui';
import { useTeamDirectory } from '@/features/search';
import { useDisclosure } from '@/lib/use-disclosure';
import { getFieldErrorText } from '@/lib/use-schema-form';
import type { TeamSummary } from '@domain/team/types';

import { TeamPickerSheet } from './team-picker-sheet';
import type { SeasonControl } from '../season-control';

type Props = {
  control: SeasonControl;
  /** The teams that the season has now. An archived one is no longer in the directory. */
  savedTeams: TeamSummary[];
  isLocked: boolean;
};

export function SeasonTeamsField({ control, savedTeams, isLocked }: Props): ReactElement {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { field, fieldState } = useController({ control, name: 'teamIds' });
  const hint = t(isLocked ? 'errors.season_teams_locked' : 'operator.teams.hint');
  const knownTeams = [...savedTeams, ...(useTeamDirectory().data ?? [])];
  const teams = field.value.flatMap((teamId) => knownTeams.find((team) => team.id === teamId) ?? []);

  function renderRemoveButton({ id, name }: TeamSummary): ReactElement {
    return (
      <View className="-my-1 -mr-2.5">
        <IconButton
          icon="close"
          variant="plain"
          color="tertiary"
          label={t('operator.remove', { name })}
          onPress={() => field.onChange(field.value.filter((teamId) => teamId !== id))}
        />
      </View>
    );
  }

  return (
    <Field
      label={t('operator.teams.title')}
      hint={savedTeams.length > 0 ? hint : undefined}
      errorText={getFieldErrorText(fieldState.error)}
    >
      <RowGroup>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            title={team.name}
            leading={<TeamLogo team={team} />}
            trailing={!isLocked && renderRemoveButton(team)}
          />
        ))}
        {!isLocked && (
          <ListRow
            icon="add-circle-outline"
            title={t('operator.teams.choose')}
            hasChevron={false}
            onPress={picker.open}
          />
        )}
      </RowGroup>
      {picker.isOpen && (
        <TeamPickerSheet teamIds={field.value} onChange={field.onChange} onClose={picker.close} />
      )}
    </Field>
  );
}
