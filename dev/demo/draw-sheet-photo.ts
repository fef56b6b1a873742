import { formatClockTime } from '@domain/game/clock-time';
import type { Game } from '@domain/game/types';
import { calculateScore } from '@domain/sheet/score';
import { OVERTIME_PERIOD, type Period, type SheetContent } from '@domain/sheet/types';
import type { TeamSummary } from '@domain/team/types';
import { getSeoulDate } from '@domain/time/seoul-time';
import sharp from 'sharp';

import { createRandom, type Random } from './random';

type Cell = string | number | null;
type Table = {
  left: number;
  top: number;
  columnWidth: number;
  headers: string[];
  rowCount: number;
  rows: Cell[][];
};

const ROW_HEIGHT = 54;
const PHOTO_COLORS = {
  desk: '#4B4038',
  paper: '#F3EFE2',
  print: '#3A3A3A',
  shading: '#DEDACB',
  ink: '#1F3A8A',
};

function drawPrintedText(text: string, x: number, y: number, fontSize = 20): string {
  return `<text x="${x}" y="${y}" font-size="${fontSize}" font-weight="bold" fill="${PHOTO_COLORS.print}">${text}</text>`;
}

function drawHandwriting(cell: Cell, x: number, y: number, random: Random): string {
  const position = `${x + random.drawInteger(-4, 4)} ${y + random.drawInteger(-2, 3)}`;
  return `<text transform="translate(${position}) rotate(${random.drawInteger(-5, 3)})" font-style="italic"
    font-size="${random.drawInteger(27, 31)}" fill="${PHOTO_COLORS.ink}">${cell ?? ''}</text>`;
}

function drawTable({ left, top, columnWidth, headers, rowCount, rows }: Table, random: Random): string {
  const cells = headers.flatMap((header, columnIndex) =>
    Array.from({ length: rowCount + 1 }, (_, rowIndex) => {
      const x = left + columnIndex * columnWidth;
      const y = top + rowIndex * ROW_HEIGHT;
      const isHeader = rowIndex === 0;
      const text = isHeader
        ? drawPrintedText(header, x + columnWidth / 2, y + 35)
        : drawHandwriting(rows[rowIndex - 1]?.[columnIndex] ?? null, x + columnWidth / 2, y + 38, random);
      return `<rect x="${x}" y="${y}" width="${columnWidth}" height="${ROW_HEIGHT}"
        fill="${isHeader ? PHOTO_COLORS.shading : 'none'}" stroke="${PHOTO_COLORS.print}"/>${text}`;
    }),
  );
  return cells.join('');
}

function formatEventTime({ period, timeSec }: { period: Period; timeSec: number }): Cell[] {
  return [period === OVERTIME_PERIOD ? 'OT' : period, formatClockTime(timeSec)];
}

function buildTables(game: Game, content: SheetContent, team: TeamSummary): Table[] {
  const { homeScore, awayScore } = calculateScore(content, game);
  const isTeamRow = (row: { teamId: string }): boolean => row.teamId === team.id;
  const getJersey = (playerId: string | null): Cell =>
    content.lineup.find((entry) => entry.playerId === playerId)?.jersey ?? null;

  const goalRows = content.goals.filter(isTeamRow).map((goal) => {
    return [...formatEventTime(goal), ...[goal.scorerId, goal.assist1Id, goal.assist2Id].map(getJersey)];
  });
  const penaltyRows = content.penalties.filter(isTeamRow).map((penalty) => {
    const code = penalty.infraction.replaceAll('_', '').slice(0, 4).toUpperCase();
    return [...formatEventTime(penalty), getJersey(penalty.playerId) ?? 'B', penalty.minutes, code];
  });
  const goalieRows = content.goalieLines
    .filter(isTeamRow)
    .map((line) => [getJersey(line.playerId), line.shotsAgainst, line.goalsAgainst]);
  const jerseys = content.lineup.filter(isTeamRow);
  const resultHeaders = [game.homeTeam.shortName, game.awayTeam.shortName, 'ENDED'];

  return [
    {
      left: 70,
      top: 130,
      columnWidth: 104,
      rowCount: 7,
      headers: ['PER', 'TIME', 'GOAL', 'A1', 'A2'],
      rows: goalRows,
    },
    {
      left: 610,
      top: 130,
      columnWidth: 104,
      rowCount: 7,
      headers: ['PER', 'TIME', 'NO', 'MIN', 'TYPE'],
      rows: penaltyRows,
    },
    {
      left: 70,
      top: 580,
      columnWidth: 1060 / jerseys.length,
      rowCount: 1,
      headers: jerseys.map((entry) => entry.position ?? ''),
      rows: [jerseys.map((entry) => entry.jersey)],
    },
    {
      left: 70,
      top: 706,
      columnWidth: 520 / 3,
      rowCount: 1,
      headers: ['GOALIE', 'SHOTS', 'GA'],
      rows: goalieRows,
    },
    {
      left: 610,
      top: 706,
      columnWidth: 520 / 3,
      rowCount: 1,
      headers: resultHeaders,
      rows: [[homeScore, awayScore, content.decidedIn.toUpperCase()]],
    },
  ];
}

/** A JPEG of one team's page of the paper sheet. It has no Hangul, because installed fonts vary. */
export function drawSheetPhoto(game: Game, content: SheetContent, team: TeamSummary): Promise<Buffer> {
  const random = createRandom(game.id + team.id);
  const side = team.id === game.homeTeamId ? 'HOME' : 'VISITOR';
  const tables = buildTables(game, content, team).map((table) => drawTable(table, random));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" font-family="sans-serif" text-anchor="middle">
    <radialGradient id="lighting" cx="0.35" cy="0.25" r="1">
      <stop offset="0.3" stop-opacity="0"/><stop offset="1" stop-opacity="0.28"/>
    </radialGradient>
    <rect width="1200" height="900" fill="${PHOTO_COLORS.desk}"/>
    <g transform="rotate(${random.drawInteger(-14, 14) / 10} 600 450)">
      <rect x="40" y="42" width="1132" height="830" opacity="0.35"/>
      <rect x="34" y="34" width="1132" height="830" fill="${PHOTO_COLORS.paper}"/>
      ${drawPrintedText(`${side}: ${team.shortName}`, 180, 98, 26)}
      ${drawPrintedText('OFFICIAL GAME SHEET', 600, 98, 34)}
      ${drawHandwriting(getSeoulDate(game.startsAt), 1025, 98, random)}
      ${tables.join('')}
    </g>
    <rect width="1200" height="900" fill="url(#lighting)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 70 }).toBuffer();
}
