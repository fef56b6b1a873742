import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { commentFormSchema } from '@domain/board/schemas';
import type { Comment } from '@domain/board/types';

import type { CommentThread } from '../api/comments';
import { useEditComment } from '../hooks/comments';

type Props = { thread: CommentThread; comment: Comment; onClose(): void };

export function CommentEditSheet({ thread, comment, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const commentEdit = useEditComment(thread, comment.id);
  const form = useSchemaForm(commentFormSchema, { body: comment.body });

  return (
    <FormSheet
      title={t('board.comment.editTitle')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="body"
        label={t('board.form.body')}
        multiline
        style={{ maxHeight: 180 }}
      />
      <Button
        label={t('common.save')}
        isLoading={commentEdit.isPending}
        onPress={form.handleSubmit(({ body }) => commentEdit.mutate(body, { onSuccess: onClose }))}
      />
    </FormSheet>
  );
}
