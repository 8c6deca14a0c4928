import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const textSchema = z.string({ error: 'is not set' }).trim().min(1, 'is not set');
const urlSchema = textSchema.pipe(z.url({ protocol: /^https$/, error: 'must be an https URL' }));

const configurationSchema = z.object({
  API_URL: urlSchema,
  FIREBASE_API_KEY: textSchema,
  FIREBASE_PROJECT_ID: textSchema,
  // Only native code uses these two, and it fails without naming the variable.
  GOOGLE_MAPS_ANDROID_API_KEY: Platform.OS === 'android' ? textSchema : textSchema.optional(),
  GOOGLE_MAPS_IOS_API_KEY: Platform.OS === 'ios' ? textSchema : textSchema.optional(),
  SENTRY_DSN: urlSchema.optional(),
});

/** Returns the environment variables that app.config.ts embedded in the build. */
export function readConfiguration(): z.infer<typeof configurationSchema> {
  const { data, error } = configurationSchema.safeParse(Constants.expoConfig?.extra ?? {});
  if (data) return data;
  const messages = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid build configuration: ${messages.join(', ')}. See .env.example.`);
}
