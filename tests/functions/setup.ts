import { closeClients } from '@dev/emulator/client';
import { firestore } from '@functions/lib/firestore';

afterAll(async () => {
  await closeClients();
  await firestore.terminate();
});
