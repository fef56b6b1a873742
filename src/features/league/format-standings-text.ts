import { formatGameResult } from '@/features/game';
import { formatSeasonName } from '@/features/season';
import { getCurrentLanguage, i18n } from '@/i18n';
import { findChampion } from '@domain/playoff/champion';
import type { Bracket } from '@domain/playoff/types';
import type { Season } from '@domain/season/types';
import { listFinalGames } from '@domain/standings/final-games';
import { listTableRows, type TableRow } from '@domain/standings/table-rows';
import type { Standings } from '@domain/standings/types';
import { formatSeoulTime } from '@domain/time/seoul-time';

function formatTableRow(row: TableRow): string {
  const optionalFields = (['overtimeLosses', 'ties'] as const).filter((field) => row[field] > 0);
  const record = (['wins', 'losses', ...optionalFields] as const)
    .map((field) => i18n.t(`league.share.record.${field}`, { value: row[field] }))
    .join(' ');
  return i18n.t('league.share.row', { rank: row.rank, name: row.team.name, points: row.points, record });
}

function formatPlayoffParagraphs({ seededTeamIds }: Bracket, standings: Standings): string[][] {
  return [
    seededTeamIds.map(
      (teamId, index) => `${i18n.t('playoff.seed', { seed: index + 1 })} ${standings.teams[teamId]?.name}`,
    ),
    listFinalGames(standings).reverse().map(formatGameResult),
  ];
}

/** One short line for each team, because chat apps use proportional fonts in which columns do not align. */
export function formatStandingsText(season: Season, standings: Standings): string {
  const champion = findChampion(season, standings);
  const date = formatSeoulTime(Date.now(), 'day', getCurrentLanguage());
  const paragraphs = [
    [`🏒 ${season.leagueName}`, formatSeasonName(season), i18n.t('league.share.asOf', { date })],
    champion ? [`🏆 ${i18n.t('league.share.champion', { name: champion.name })}`] : [],
    ...(season.bracket
      ? formatPlayoffParagraphs(season.bracket, standings)
      : [listTableRows(standings, season).map(formatTableRow)]),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
