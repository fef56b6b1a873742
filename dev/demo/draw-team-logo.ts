import { getIdentityColor } from '@/theme/identity-color';
import sharp from 'sharp';

import { DEMO_IDS } from './demo-league';

const { teams } = DEMO_IDS;

const SNOWFLAKE_ARMS = [0, 60, 120, 180, 240, 300].map(
  (angle) => `<path d="M50 50V20M41 26l9 9 9-9" transform="rotate(${angle} 50 50)"/>`,
);

/** White emblems in a 100-unit square. `currentColor` is the team's colour. */
const EMBLEM_BY_TEAM_ID: Record<string, string> = {
  [teams.blizzard]: `<g fill="none" stroke="white" stroke-width="4.5" stroke-linecap="round">
    ${SNOWFLAKE_ARMS.join('')}</g>`,
  [teams.sharks]: `<path d="M26 60C32 40 46 27 66 24c-6 12-5 25 5 36Z"/>
    <path d="M22 69q7-6 14 0t14 0 14 0 14 0" fill="none" stroke="white" stroke-width="4.5" stroke-linecap="round"/>`,
  [teams.bears]: `<path d="M50 48c11 0 21 12 20 21s-12 5-20 5-19 4-20-5 9-21 20-21Z"/>
    <ellipse cx="27" cy="47" rx="6" ry="8"/><ellipse cx="41" cy="33" rx="7" ry="9"/>
    <ellipse cx="59" cy="33" rx="7" ry="9"/><ellipse cx="73" cy="47" rx="6" ry="8"/>`,
  [teams.foxes]: `<path d="M27 24l16 13h14l16-13 4 31-27 25-27-25Z"/>
    <path d="M33 50l12 5-8 3ZM67 50l-12 5 8 3ZM45 68h10l-5 6Z" fill="currentColor"/>`,
  [teams.rockets]: `<g transform="rotate(40 50 50)">
    <path d="M50 16c12 11 14 26 11 38l9 14-12-3H42l-12 3 9-14c-3-12-1-27 11-38ZM44 69h12l-6 15Z"/>
    <circle cx="50" cy="40" r="5.5" fill="currentColor"/></g>`,
};

/** A JPEG, or null for a team that keeps the default shield. */
export async function drawTeamLogo(teamId: string): Promise<Buffer | null> {
  const emblem = EMBLEM_BY_TEAM_ID[teamId];
  if (!emblem) return null;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 100 100"
      color="${getIdentityColor(teamId)}" fill="white">
    <rect width="100" height="100" fill="currentColor"/>
    <circle cx="50" cy="50" r="45" fill="none" stroke="white" stroke-opacity="0.55" stroke-width="2"/>
    ${emblem}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
