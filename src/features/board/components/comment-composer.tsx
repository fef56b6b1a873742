import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button, DiscardGuard, ErrorText, Input } from '@/components/ui';
import { getFieldErrorText, useSchemaForm } from '@/lib/use-schema-form';
import { commentFormSchema } from '@domain/board/schemas';

import type { CommentThread } from '../api/comments';
import { useCreateComment } from '../hooks/comments';

const INPUT_STYLE = { minHeight: 42, maxHeight: 120, paddingVertical: 11 };

type Props = { thread: CommentThread; label: string; onSent(commentId: string): void };

export function CommentComposer({ thread, label, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const commentCreation = useCreateComment(thread);
  const form = useSchemaForm(commentFormSchema, { body: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const hasText = field.value.trim() !== '';

  function handleSent(commentId: string): void {
    Keyboard.dismiss();
    form.reset();
    onSent(commentId);
  }

  return (
    <>
      <ErrorText text={getFieldErrorText(fieldState.error)} />
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Input
            aria-label={label}
            placeholder={label}
            value={field.value}
            onChangeText={field.onChange}
            readOnly={commentCreation.isPending}
            hasError={fieldState.invalid}
            multiline
            style={INPUT_STYLE}
          />
        </View>
        <Button
          variant={hasText ? 'primary' : 'secondary'}
          size="compact"
          label={t('board.comment.send')}
          isDisabled={!hasText}
          isLoading={commentCreation.isPending}
          onPress={form.handleSubmit(({ body }) => commentCreation.mutate(body, { onSuccess: handleSent }))}
        />
      </View>
      <DiscardGuard hasUnsavedChanges={hasText} />
    </>
  );
}
