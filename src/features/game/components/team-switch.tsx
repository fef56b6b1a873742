import { memo, type ReactElement } from 'react';

import { SegmentedControl, TeamLogo } from '@/components/ui';
import type { Game } from '@domain/game/types';

import { getGameTeam } from '../get-game-team';

type Props = { game: Game; teamId: string | null; onChange(teamId: string): void };

export const TeamSwitch = memo(function TeamSwitch({ game, teamId, onChange }: Props): ReactElement {
  return (
    <SegmentedControl
      options={[game.homeTeam, game.awayTeam].map((team) => ({ value: team.id, label: team.name }))}
      value={teamId}
      onChange={onChange}
      renderLeading={(value) => <TeamLogo team={getGameTeam(game, value)} size={22} />}
    />
  );
});
