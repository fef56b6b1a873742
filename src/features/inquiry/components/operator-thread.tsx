import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, DiscardGuard, FormContent, ScrollContent, TextField } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useSchemaForm } from '@/lib/use-schema-form';
import { replyToInquiryCallable } from '@domain/inquiry/callables';
import { replyContentSchema } from '@domain/inquiry/schemas';
import type { Inquiry } from '@domain/inquiry/types';

import { InquiryThread } from './inquiry-thread';

type Props = { inquiry: Inquiry };

/** The thread with the reply form. Typed text stays when another operator answers first. */
export function OperatorThread({ inquiry }: Props): ReactElement {
  const { t } = useTranslation();
  const sendReply = useCallable(replyToInquiryCallable);
  const form = useSchemaForm(replyContentSchema, { reply: '' });
  const hasUnsavedChanges = form.formState.isDirty && !sendReply.isSuccess;
  const isAnswered = inquiry.status === 'answered';
  const submitForm = form.handleSubmit(({ reply }) =>
    sendReply.mutate(
      { inquiryId: inquiry.id, reply },
      { onSuccess: () => showSuccessToast(t('inquiry.reply.sent')) },
    ),
  );

  if (isAnswered && !hasUnsavedChanges) {
    return (
      <ScrollContent>
        <InquiryThread inquiry={inquiry} />
      </ScrollContent>
    );
  }
  return (
    <FormContent
      footer={
        <Button
          label={t('inquiry.reply.submit')}
          isLoading={sendReply.isPending}
          isDisabled={isAnswered}
          onPress={submitForm}
        />
      }
    >
      <InquiryThread inquiry={inquiry} />
      {isAnswered && !sendReply.isPending && (
        <Banner icon="information-circle" message={t('errors.inquiry_already_answered')} />
      )}
      <TextField
        control={form.control}
        name="reply"
        label={t('inquiry.reply.label')}
        placeholder={t('inquiry.reply.placeholder')}
        hint={t('inquiry.reply.hint')}
        multiline
      />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </FormContent>
  );
}
