import type { Page } from '@playwright/test';

import { getButton, getField, getText } from '@dev/browser/app-page';

import { buildUniqueName } from '../shared-data';

export async function chooseDropdownOption(
  page: Page,
  fieldLabel: string,
  optionLabel: string,
): Promise<void> {
  await page.getByLabel(fieldLabel, { exact: true }).click();
  await page.getByLabel(`${fieldLabel} flatlist`).getByText(optionLabel, { exact: true }).click();
}

/** `value` is `YYYY-MM-DD` for a date field and `HH:mm` for a time field. */
export async function pickDateTime(page: Page, fieldLabel: string, value: string): Promise<void> {
  await getButton(page, new RegExp(`^${fieldLabel}, `)).click();
  const picker = page.getByRole('dialog', { name: fieldLabel, exact: true });
  await picker.locator('input').fill(value);
  await getButton(picker, 'Done').click();
  await picker.waitFor({ state: 'detached' });
}

/** From the season's page, which the link `/seasons/{seasonId}` opens. */
export async function openSeasonAdmin(page: Page): Promise<void> {
  await getButton(page, 'Manage season').click();
}

type GameDetails = { homeTeamName: string; awayTeamName: string; rink: string; date?: string; time?: string };

/** Starts and ends on Manage season. */
export async function addGame(
  page: Page,
  { homeTeamName, awayTeamName, rink, date, time }: GameDetails,
): Promise<void> {
  await getButton(page, 'Add game').click();
  await chooseDropdownOption(page, 'Home team', homeTeamName);
  await chooseDropdownOption(page, 'Away team', awayTeamName);
  if (date) await pickDateTime(page, 'Date', date);
  if (time) await pickDateTime(page, 'Time', time);
  await getField(page, 'Rink').fill(rink);
  await getButton(page, 'Save game').click();
  await getText(page, 'Manage season').waitFor();
}

/** Saves a single round robin on Saturday nights. Starts and ends on Manage season. */
export async function generateSchedule(page: Page): Promise<void> {
  await getButton(page, 'Generate').click();
  await getButton(page, 'Add ice time').click();
  // The preview compares rinks across seasons, so a shared name would conflict with other tests' games.
  await getField(page, 'Rink').fill(buildUniqueName('Rink'));
  await getButton(page, 'Save').click();
  await getButton(page, 'Preview').click();
  await getButton(page, /^Save \d+ games?$/).click();
  await getText(page, 'Manage season').waitFor();
}
