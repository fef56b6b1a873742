import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, FormContent, TextField } from '@/components/ui';
import type { BoardScope, Post } from '@domain/board/types';

import { ListingFields, NoticeField, PhotosField } from './post-form-fields';
import { SuspensionBanner } from './suspension-banner';
import { usePostForm } from '../hooks/post-form';
import { useCanPinNotice, useSavePost } from '../hooks/post-mutations';
import { useIsSuspended } from '../hooks/safety';

type Props = {
  scope: BoardScope;
  /** The post to edit. Without it, the form creates one. */
  post?: Post;
  onSaved(postId: string): void;
};

export function PostForm({ scope, post, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const canPin = useCanPinNotice(scope);
  const postSave = useSavePost(scope, post);
  const form = usePostForm(scope.board, post);

  const submitButton = (
    <Button
      label={t(post ? 'common.save' : 'board.form.submit')}
      isLoading={postSave.isPending}
      onPress={form.handleSubmit((values) => postSave.mutate(values, { onSuccess: onSaved }))}
    />
  );

  return (
    <>
      <FormContent footer={isSuspended ? <SuspensionBanner /> : submitButton}>
        <PhotosField control={form.control} />
        <TextField
          control={form.control}
          name="title"
          label={t('board.form.title')}
          placeholder={t(`board.form.titlePlaceholders.${scope.board}`)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(scope.board === 'market' ? 'listing.priceKrw' : 'body')}
        />
        {scope.board === 'market' && <ListingFields control={form.control} />}
        <TextField
          control={form.control}
          name="body"
          label={t('board.form.body')}
          placeholder={t(`board.form.bodyPlaceholders.${scope.board}`)}
          multiline
          minHeight={160}
        />
        {canPin && !post && <NoticeField control={form.control} />}
      </FormContent>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !postSave.isSuccess} />
    </>
  );
}
