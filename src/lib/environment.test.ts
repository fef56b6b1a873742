import { parseEnvironment } from './environment';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'bingpan',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'bingpan.firebaseapp.com',
};

it('derives the media address from the project id', () => {
  expect(parseEnvironment(VARIABLES).mediaUrl).toBe(
    'https://asia-northeast3-bingpan.cloudfunctions.net/media',
  );
});

it.each([undefined, ' '])('names a variable whose value is %j', (value) => {
  expect(() => parseEnvironment({ ...VARIABLES, EXPO_PUBLIC_FIREBASE_APP_ID: value })).toThrow(
    'EXPO_PUBLIC_FIREBASE_APP_ID',
  );
});
