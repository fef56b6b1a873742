import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckMark, IconButton, Text, Touchable } from '@/components/ui';
import type { DraftPlayer } from '@/features/draft';
import { formatPlayerLabel, formatPlayerName } from '@/features/game';
import { playSelectionHaptic } from '@/lib/haptics';
import { joinDetails } from '@/lib/join-details';

import { useEditor } from '../editor-context';

type Props = { player: DraftPlayer; onAdd(): void; onRemove(): void; onEdit(): void };

export function LineupRow({ player, onAdd, onRemove, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, members } = useEditor();
  const { teamId, playerId, jersey, position } = player;
  const lineupTeamId = draft.content.lineup.find((other) => other.playerId === playerId)?.teamId;
  const isDressed = lineupTeamId === teamId;
  const isMember = members.some((member) => member.teamId === teamId && member.userId === playerId);
  const details = joinDetails(
    position && t(`common.positions.${position}`),
    !isMember && t('sheet.lineup.notOnRoster'),
    lineupTeamId !== undefined && !isDressed && t('sheet.lineup.playsForOpponent'),
  );

  function toggleDressed(): void {
    playSelectionHaptic();
    if (isDressed) onRemove();
    else onAdd();
  }

  return (
    <View className="flex-row items-center pr-1.5">
      <Touchable
        role="checkbox"
        label={formatPlayerLabel(player)}
        aria-checked={isDressed}
        onPress={toggleDressed}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4"
      >
        <CheckMark isChecked={isDressed} />
        <Text
          variant="numeralMedium"
          color={isDressed ? 'primary' : 'tertiary'}
          className="min-w-8 text-center"
        >
          {jersey ?? '–'}
        </Text>
        <View className="flex-1">
          <Text variant="bodyStrong" color={isDressed ? 'primary' : 'tertiary'} numberOfLines={1}>
            {formatPlayerName(player)}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="tertiary">
              {details}
            </Text>
          )}
        </View>
      </Touchable>
      {isDressed && (
        <IconButton
          icon="create-outline"
          variant="plain"
          color="tertiary"
          label={t('sheet.lineup.edit', { name: formatPlayerName(player) })}
          onPress={onEdit}
        />
      )}
    </View>
  );
}
