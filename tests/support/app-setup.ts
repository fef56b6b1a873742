import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { initializeApp } from 'firebase/app';
import { Animated } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues };
});
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// The test renderer has no layout, and FlashList renders no rows in a viewport of zero height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// No component test reaches a server. A query whose API function the test has not mocked stays loading.
jest.mock('@/lib/firestore', () => {
  const neverSettle = () => new Promise(() => undefined);
  const neverEmit = () => () => () => undefined;
  return {
    ...jest.requireActual('@/lib/firestore'),
    fetchDocument: neverSettle,
    fetchDocuments: neverSettle,
    fetchCount: neverSettle,
    commitWrites: neverSettle,
    createDocumentIfMissing: neverSettle,
    watchDocument: neverEmit,
    watchDocuments: neverEmit,
  };
});
jest.mock('@/lib/call-function');

// The toast's animation would keep updating state after its test has ended.
jest.spyOn(Animated, 'timing').mockReturnValue({ start: jest.fn(), stop: jest.fn(), reset: jest.fn() });

initializeApp({ projectId: 'demo-component-tests', apiKey: 'demo-api-key' });
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
  jest.clearAllMocks();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
