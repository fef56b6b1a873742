import { App } from '@/app';
import { createServices } from '@/create-services';
import { initializeFirebase } from '@/lib/firebase';
import { deviceFileStore, type FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';
import { pushPayloadSchema } from '@domain/alert/push-message';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { connectEmulators, EMULATOR_FIREBASE_OPTIONS, getEmulatorFunctionUrl } from './emulator/settings';
import { createEmulatorPushFeed } from './fakes/emulator-push-feed';
import { createFakeMediaStore } from './fakes/fake-media-store';
import { createFakePushGateway } from './fakes/fake-push-gateway';
import { loadPreviewFileStore } from './preview/preview-file-store';
import { PREVIEW_SERVICES } from './preview/preview-services';

function registerApp(emulatorHost: string, fileStore: FileStore, standIns: Partial<Services>): void {
  const services = {
    ...createServices(getEmulatorFunctionUrl('media', emulatorHost), fileStore),
    ...standIns,
  };
  if (process.env.EXPO_PUBLIC_MEDIA_STORE === 'fake') services.mediaStore = createFakeMediaStore(fileStore);
  registerRootComponent(() => createElement(App, { services }));
}

function startOnPhone(): void {
  // The emulators run on the machine that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  connectEmulators(initializeFirebase(EMULATOR_FIREBASE_OPTIONS), hostname);
  const pushGateway = createFakePushGateway(createEmulatorPushFeed(hostname));
  registerApp(hostname, deviceFileStore, { pushGateway });
}

async function startInBrowser(): Promise<void> {
  const { hostname, search } = window.location;
  connectEmulators(initializeFirebase(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence), hostname);
  const pushGateway = createFakePushGateway(createEmulatorPushFeed(hostname));
  // A push payload in the query string simulates a start from a tapped notification.
  const launchPayload = pushPayloadSchema.safeParse(Object.fromEntries(new URLSearchParams(search))).data;
  if (launchPayload) pushGateway.tapNotification(launchPayload);
  registerApp(hostname, await loadPreviewFileStore(), { ...PREVIEW_SERVICES, pushGateway });
}

if (Platform.OS === 'web') void startInBrowser();
else startOnPhone();
