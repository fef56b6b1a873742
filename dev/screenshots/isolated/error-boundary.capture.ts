import { collections } from '@functions/lib/collections';
import { insertRankedSeason } from '@tests/support/playoff-fixtures';

import { isolatedScenario } from './isolated-scenario';
import { getText } from '../../browser/app-page';
import { createAccount } from '../../emulator/accounts';

isolatedScenario('a malformed season', async ({ device: { page, text, ...device } }) => {
  const season = await insertRankedSeason();
  // No function writes this. The standings cannot render without rules.
  await collections.seasons.doc(season.id).update('rules', null);
  await device.openApp(await createAccount());
  await device.openLink(`/seasons/${season.id}`);
  await getText(page, text.common.errorTitles.crashed).waitFor();
  await device.captureScreen('error-boundary');
});
