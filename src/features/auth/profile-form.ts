import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { formPhotoSchema } from '@/lib/form-photo';
import { useSchemaForm } from '@/lib/use-schema-form';
import { profileFieldsSchema } from '@domain/account/schemas';
import type { Measurements, Profile } from '@domain/account/types';

const profileFormSchema = profileFieldsSchema.extend({ photo: formPhotoSchema.nullable() });

export type ProfileValues = z.output<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<z.input<typeof profileFormSchema>, unknown, ProfileValues>;

export function useProfileForm(storedFields: Partial<Profile & Measurements>): ProfileForm {
  const {
    displayName = '',
    position = null,
    hand = null,
    photoKey,
    jersey,
    heightCm,
    weightKg,
  } = storedFields;
  return useSchemaForm(profileFormSchema, {
    displayName,
    position,
    hand,
    photo: photoKey ? { key: photoKey } : null,
    jersey: String(jersey ?? ''),
    heightCm: String(heightCm ?? ''),
    weightKg: String(weightKg ?? ''),
  });
}
