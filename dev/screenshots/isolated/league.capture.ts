import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import { TIE_BREAKERS } from '@domain/season/types';
import { collections } from '@functions/lib/collections';
import { buildGameResult } from '@tests/support/builders';
import { insertSeason } from '@tests/support/fixtures';

import { insertGameFixture, LONG_GAME_NAMES } from './game-fixtures';
import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getButton, getRadio, getTab } from '../../browser/app-page';
import { findRow } from '../steps';

const RULES = { ...DEFAULT_SEASON_RULES, playoffTeamCount: 2, tieBreakers: [...TIE_BREAKERS] };

async function insertTables(seasonId: string, [homeTeamId, awayTeamId]: string[]): Promise<void> {
  const totals = { photoKey: null, gamesPlayed: 40, goals: 64, assists: 58 };
  await collections.standings
    .doc(seasonId)
    .update('results', { game: buildGameResult({ homeTeamId, awayTeamId }) });
  await collections.leaderboards.doc(seasonId).update('players', {
    home: {
      ...totals,
      displayName: LONG_NAMES.englishPlayer,
      gameCountByUniform: { [`${homeTeamId}_88`]: 40 },
    },
    away: {
      ...totals,
      displayName: LONG_NAMES.koreanPlayer,
      gameCountByUniform: { [`${awayTeamId}_88`]: 40 },
    },
  });
}

isolatedScenario(
  'seasons with long names and without data',
  async ({ device: { page, text, ...device } }) => {
    const { season, headCoach } = await insertGameFixture(
      { ...LONG_GAME_NAMES, season: { ...LONG_NAMES.season, rules: RULES } },
      3,
    );
    const { leagueId, leagueName } = season;
    await insertTables(season.id, season.teamIds);
    await insertSeason([], { leagueId, leagueName, name: '봄 시즌', divisionName: 'Rookie' });

    await device.openApp(headCoach);
    await getTab(page, text.common.tabs.leagues).click();
    await device.captureScreen('leagues-long-names');
    await device.openLink(`/seasons/${season.id}`);
    await getButton(page, text.league.rules.title).waitFor();
    for (const tab of ['standings', 'schedule', 'leaders'] as const) {
      await getTab(page, text.league.tabs[tab]).click();
      await device.captureScreen(`season-${tab}-long-names`);
    }

    await findRow(page, `${leagueName}, `).click();
    await device.captureScreen('season-picker-long-names');
    await getRadio(page, 'Rookie').click();
    for (const tab of ['leaders', 'schedule', 'standings'] as const) {
      await getTab(page, text.league.tabs[tab]).click();
      await device.captureScreen(`season-${tab}-empty`);
    }
  },
);
