import { z } from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .pipe(z.email({ error: 'email_invalid' }));

export const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1) });
export type Credentials = z.infer<typeof credentialsSchema>;
