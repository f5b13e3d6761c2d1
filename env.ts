import { z } from 'zod';

const requiredText = z.string('is missing');
const optionalUrl = z.url({ protocol: /^https$/, error: issue => `must be an https URL, received "${issue.input}"` }).optional();

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredText,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredText,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredText,
  EXPO_PUBLIC_PHOTO_STORE_URL: optionalUrl,
  EXPO_PUBLIC_SIGN_UP_URL: optionalUrl,
});

type Variables = Record<keyof z.input<typeof environmentSchema>, string | undefined>;

// Expo inlines a variable only where it is read by its full name.
function readVariables(): Variables {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_PHOTO_STORE_URL: process.env.EXPO_PUBLIC_PHOTO_STORE_URL,
    EXPO_PUBLIC_SIGN_UP_URL: process.env.EXPO_PUBLIC_SIGN_UP_URL,
  };
}

/** Returns the release settings, or throws an error that names each missing or invalid variable. A blank value counts as missing. */
export function getEnvironment() {
  const entries = Object.entries(readVariables()).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const problems = error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`${problems.join('; ')}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    photoStoreUrl: data.EXPO_PUBLIC_PHOTO_STORE_URL,
    signUpUrl: data.EXPO_PUBLIC_SIGN_UP_URL,
  };
}
