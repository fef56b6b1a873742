import { setLogLevel } from 'firebase/firestore';

import { closeClients } from '@dev/emulator/client';
import { firestore } from '@functions/lib/firestore';

// The client SDK logs each denied write, which tests provoke on purpose.
setLogLevel('silent');

afterAll(async () => {
  await closeClients();
  await firestore.terminate();
});
