import { z } from 'zod';

export const MIN_NEW_PASSWORD_LENGTH = 8;

// NFKC converts the full-width characters of a Chinese keyboard.
const emailSchema = z.string().normalize('NFKC').trim().toLowerCase().pipe(z.email());

export const passwordResetSchema = z.object({ email: emailSchema });

export const reauthenticationSchema = z.object({ password: z.string().min(1) });

export const credentialSchemas = {
  signIn: reauthenticationSchema.extend({ email: emailSchema }),
  createAccount: z.object({
    email: emailSchema,
    password: z.string().min(MIN_NEW_PASSWORD_LENGTH),
  }),
};

export type SignInMode = keyof typeof credentialSchemas;
