import { z } from 'zod';

import { CONSENT_ITEMS, isConsentComplete } from './consent';
import { HANDS, POSITIONS } from './types';
import { LIMITS } from '../limits';
import { buildOptionalIntegerTextSchema, buildTextSchema, jerseySchema } from '../schemas';

// RFC 5321.
const MAX_EMAIL_LENGTH = 254;

const { passwordMinLength, passwordMaxLength } = LIMITS.account;
const { nameLength, minHeightCm, maxHeightCm, minWeightKg, maxWeightKg } = LIMITS.profile;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ error: 'email_invalid' }));

const currentPasswordSchema = z.string().min(1);
const newPasswordSchema = z.string().min(passwordMinLength).max(passwordMaxLength);
const displayNameSchema = buildTextSchema(nameLength);

export const emailFormSchema = z.object({ email: emailSchema });

export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const consentSchema = z.object({
  consentItems: z.array(z.enum(CONSENT_ITEMS)).refine(isConsentComplete, { error: 'consent_required' }),
});

export const signupSchema = consentSchema.extend({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type Signup = z.infer<typeof signupSchema>;

export const reauthenticationSchema = z.object({ currentPassword: currentPasswordSchema });

export const passwordResetSchema = z.object({ newPassword: newPasswordSchema });

export const passwordChangeSchema = reauthenticationSchema.extend(passwordResetSchema.shape);
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const profileFieldsSchema = z.object({
  displayName: displayNameSchema,
  position: z.enum(POSITIONS).nullable(),
  hand: z.enum(HANDS).nullable(),
  jersey: buildOptionalIntegerTextSchema(jerseySchema),
  heightCm: buildOptionalIntegerTextSchema(z.int().min(minHeightCm).max(maxHeightCm)),
  weightKg: buildOptionalIntegerTextSchema(z.int().min(minWeightKg).max(maxWeightKg)),
});
