import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '@/i18n';
import { formatNumber } from '@/i18n/format-number';

import { getReasonText, isErrorReason } from './errors';

function getIssueText(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined)
    return i18n.t('common.validation.required');
  if (issue.code === 'too_big') {
    const limit = formatNumber(Number(issue.maximum));
    if (issue.origin === 'string') return i18n.t('common.validation.tooLong', { limit });
    return i18n.t(issue.origin === 'array' ? 'common.validation.tooMany' : 'common.validation.tooLarge', {
      limit,
    });
  }
  if (issue.code === 'too_small') {
    const limit = formatNumber(Number(issue.minimum));
    if (issue.origin === 'string') return i18n.t('common.validation.tooShort', { limit });
    return i18n.t(issue.origin === 'array' ? 'common.validation.tooFew' : 'common.validation.tooSmall', {
      limit,
    });
  }
  return i18n.t('common.validation.invalid');
}

/**
 * A form that `schema` validates on submit. Length and range issues get text that names the limit. For any
 * other rule, the schema gives an ErrorReason as its `error`.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: getIssueText }), defaultValues });
}

export function getFieldErrorText(error: Pick<FieldError, 'message'> | undefined): string | undefined {
  return isErrorReason(error?.message) ? getReasonText({ reason: error.message }) : error?.message;
}
