import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';

import { FUNCTIONS_REGION } from '@domain/callable';

const requiredValueSchema = z.string().trim().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredValueSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredValueSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredValueSchema,
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: requiredValueSchema,
});

type Settings = { firebaseOptions: FirebaseOptions; mediaUrl: string };

export function parseEnvironment(variables: Record<string, string | undefined>): Settings {
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const missingNames = error.issues.map((issue) => issue.path.join('.'));
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }

  const projectId = data.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return {
    firebaseOptions: {
      projectId,
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
      authDomain: data.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    },
    mediaUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/media`,
  };
}
