import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  ChoiceField,
  DiscardGuard,
  FormContent,
  Screen,
  Text,
  TextField,
} from '@/components/ui';
import { formatNumber } from '@/i18n/format-number';
import { showSuccessToast } from '@/lib/toast';
import { useSchemaForm } from '@/lib/use-schema-form';
import { type InquiryContent, inquiryContentSchema } from '@domain/inquiry/schemas';
import { INQUIRY_CATEGORIES } from '@domain/inquiry/types';
import { LIMITS } from '@domain/limits';

import { useCreateInquiry } from '../hooks';

const DEFAULT_VALUES: InquiryContent = { category: 'feedback', body: '' };

export function NewInquiryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createInquiry = useCreateInquiry();
  const form = useSchemaForm(inquiryContentSchema, DEFAULT_VALUES);
  const category = useWatch({ control: form.control, name: 'category' });
  const body = useWatch({ control: form.control, name: 'body' });

  function handleSuccess(): void {
    showSuccessToast(t('inquiry.form.sent'));
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((content) =>
    createInquiry.mutate(content, { onSuccess: handleSuccess }),
  );

  return (
    <Screen title={t('inquiry.form.title')}>
      <FormContent
        footer={
          <Button label={t('inquiry.form.submit')} isLoading={createInquiry.isPending} onPress={submitForm} />
        }
      >
        <ChoiceField
          control={form.control}
          name="category"
          label={t('inquiry.form.category')}
          options={INQUIRY_CATEGORIES.map((value) => ({ value, label: t(`inquiry.categories.${value}`) }))}
        />
        <View className="gap-1.5">
          <TextField
            control={form.control}
            name="body"
            label={t('inquiry.form.body')}
            placeholder={t(`inquiry.form.placeholders.${category}`)}
            multiline
            minHeight={180}
          />
          <Text
            variant="caption"
            color={body.length > LIMITS.inquiry.bodyLength ? 'danger' : 'tertiary'}
            className="text-right"
          >{`${formatNumber(body.length)} / ${formatNumber(LIMITS.inquiry.bodyLength)}`}</Text>
        </View>
        <Banner
          tone="info"
          icon="lock-closed"
          title={t('inquiry.form.privacy')}
          message={t('inquiry.replyNotice')}
        />
      </FormContent>
      <DiscardGuard hasUnsavedChanges={body.trim() !== '' && !createInquiry.isSuccess} />
    </Screen>
  );
}
