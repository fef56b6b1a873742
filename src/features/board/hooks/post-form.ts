import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formPhotoSchema } from '@/lib/form-photo';
import { useSchemaForm } from '@/lib/use-schema-form';
import { postFormSchema } from '@domain/board/schemas';
import type { Board, Post } from '@domain/board/types';
import { LIMITS } from '@domain/limits';

const postFormWithPhotosSchema = postFormSchema.extend({
  photos: z.array(formPhotoSchema).max(LIMITS.post.photoCount),
});

type PostFormInput = z.input<typeof postFormWithPhotosSchema>;
export type PostFormOutput = z.output<typeof postFormWithPhotosSchema>;
export type PostFormControl = Control<PostFormInput, unknown, PostFormOutput>;

export function usePostForm(
  board: Board,
  post?: Post,
): UseFormReturn<PostFormInput, unknown, PostFormOutput> {
  const listing = {
    category: post?.category ?? undefined,
    priceKrw: String(post?.priceKrw ?? ''),
  };
  return useSchemaForm(postFormWithPhotosSchema, {
    title: post?.title ?? '',
    body: post?.body ?? '',
    isNotice: false,
    photos: post?.photoKeys.map((key) => ({ key })) ?? [],
    listing: board === 'market' ? listing : null,
  });
}
