import { getEnvironment } from './env';

function setVariables(overrides: Record<string, string>): void {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_PHOTO_STORE_URL: '',
    EXPO_PUBLIC_SIGN_UP_URL: '',
    ...overrides,
  });
}

it('returns trimmed settings and treats a blank optional URL as absent', () => {
  setVariables({ EXPO_PUBLIC_FIREBASE_API_KEY: ' key ', EXPO_PUBLIC_SIGN_UP_URL: 'https://example.com/join' });

  expect(getEnvironment()).toEqual({
    firebaseOptions: { apiKey: 'key', projectId: 'project', appId: 'app' },
    photoStoreUrl: undefined,
    signUpUrl: 'https://example.com/join',
  });
});

it('names every missing setting', () => {
  setVariables({ EXPO_PUBLIC_FIREBASE_API_KEY: '', EXPO_PUBLIC_FIREBASE_APP_ID: ' ' });

  expect(getEnvironment).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is missing; EXPO_PUBLIC_FIREBASE_APP_ID is missing');
});

it('rejects a photo store URL that would send the ID token unencrypted', () => {
  setVariables({ EXPO_PUBLIC_PHOTO_STORE_URL: 'http://example.com' });

  expect(getEnvironment).toThrow('EXPO_PUBLIC_PHOTO_STORE_URL must be an https URL, received "http://example.com"');
});
