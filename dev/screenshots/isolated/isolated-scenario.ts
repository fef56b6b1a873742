import { EMULATOR_PROJECT_ID, getEmulatorUrl } from '../../emulator/settings';
import { scenario } from '../scenario';

const PROJECT_PATH = `emulator/v1/projects/${EMULATOR_PROJECT_ID}`;
const DATA_URLS = [
  `${getEmulatorUrl('auth')}/${PROJECT_PATH}/accounts`,
  `${getEmulatorUrl('firestore')}/${PROJECT_PATH}/databases/(default)/documents`,
];

/** A scenario that starts without any account or document. */
export const isolatedScenario = scenario.extend({
  device: async ({ device, request }, provideFixture) => {
    // Otherwise the emulators could be those of "npm run dev", with a developer's data.
    if (!process.env.FIRESTORE_EMULATOR_HOST)
      throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this suite with "npm run screenshots".');
    for (const url of DATA_URLS) await request.delete(url, { failOnStatusCode: true });
    await provideFixture(device);
  },
});
