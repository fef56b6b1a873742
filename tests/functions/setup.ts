import { setLogLevel } from 'firebase/firestore';

import { closeClients } from '@dev/emulator/client';
import { firestore } from '@functions/lib/firestore';

// The client SDK logs each denied write, which tests provoke on purpose.
setLogLevel('silent');

// When a query waits 2 s for a lock, the emulator closes its transaction with an error that the Admin SDK does not
// retry. A test that fails is logged and runs once more.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

afterAll(async () => {
  await closeClients();
  await firestore.terminate();
});
