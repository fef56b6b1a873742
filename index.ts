import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createServices } from '@/create-services';
import { parseEnvironment } from '@/lib/environment';
import { initializeFirebase } from '@/lib/firebase';

// Expo inlines each variable at build time only where it is written out in full.
const { firebaseOptions, mediaUrl } = parseEnvironment({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
});

initializeFirebase(firebaseOptions);
const services = createServices(mediaUrl);

registerRootComponent(() => createElement(App, { services }));
