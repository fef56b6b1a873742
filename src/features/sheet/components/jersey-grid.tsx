import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftPlayer, EventEntry } from '@/features/draft';
import { formatPlayerLabel, formatPlayerName } from '@/features/game';
import { listTeamRows } from '@domain/lineup/lineup';
import { sortByJersey } from '@domain/team/roster';

import { JerseyTile, type PlayerMark } from './jersey-tile';
import { TileScrollView } from './tile-scroll-view';
import { UNLISTED_PLAYER, type UpdateEntry } from '../event-entry';

const MARKS_BY_EVENT_TYPE: Record<EventEntry['type'], PlayerMark[]> = {
  goal: ['scorer', 'assist1', 'assist2'],
  penalty: ['penalized'],
};
const UNLISTED_TILES = {
  goal: { symbol: '?', nameKey: 'game.guestScorer' },
  penalty: { symbol: 'B', nameKey: 'game.benchPenalty' },
} as const;
const MAX_FIVE_COLUMN_TILE_COUNT = 15;
const ROW_HEIGHTS = { compact: 50, full: 58 };

type Props = Pick<EventEntry, 'type' | 'teamId' | 'playerSlots'> & {
  lineup: DraftPlayer[];
  isCompact: boolean;
  updateEntry: UpdateEntry;
};

/** The team's lineup as jersey tiles. It gives up height and scrolls before anything else on the screen does. */
export const JerseyGrid = memo(function JerseyGrid({
  type,
  teamId,
  playerSlots,
  lineup,
  isCompact,
  updateEntry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const players = sortByJersey(listTeamRows(lineup, teamId));
  const { symbol, nameKey } = UNLISTED_TILES[type];
  const tiles = [
    ...players.map((player) => ({
      playerId: player.playerId,
      symbol: String(player.jersey ?? '–'),
      name: formatPlayerName(player),
      label: formatPlayerLabel(player),
    })),
    { playerId: UNLISTED_PLAYER, symbol, name: t(nameKey), label: t(nameKey) },
  ];
  // Sized for the larger team, so that the team switch does not move under the thumb.
  const maxTileCount = Math.max(players.length, lineup.length - players.length) + 1;
  const columnCount = maxTileCount > MAX_FIVE_COLUMN_TILE_COUNT ? 6 : 5;
  const rowHeight = isCompact ? ROW_HEIGHTS.compact : ROW_HEIGHTS.full;

  return (
    <View
      className="-mx-[3px] shrink"
      style={{ height: Math.ceil(maxTileCount / columnCount) * rowHeight, minHeight: rowHeight }}
    >
      <TileScrollView key={teamId}>
        {tiles.map((tile) => (
          <View
            key={tile.playerId}
            className="p-[3px]"
            style={{ width: `${Math.floor(1000 / columnCount) / 10}%`, height: rowHeight }}
          >
            <JerseyTile
              {...tile}
              mark={MARKS_BY_EVENT_TYPE[type][playerSlots.indexOf(tile.playerId)]}
              updateEntry={updateEntry}
            />
          </View>
        ))}
      </TileScrollView>
    </View>
  );
});
