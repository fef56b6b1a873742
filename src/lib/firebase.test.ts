import { onlineManager } from '@tanstack/react-query';
import { getApp } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { initializeFirebase } from './firebase';

jest.mock('firebase/firestore', () => ({
  getFirestore: jest.fn(),
  enableNetwork: jest.fn(),
  disableNetwork: jest.fn(),
}));

it('restarts Firestore’s connection when the device reconnects', () => {
  initializeFirebase(getApp().options);

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(disableNetwork).toHaveBeenCalledTimes(1);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
