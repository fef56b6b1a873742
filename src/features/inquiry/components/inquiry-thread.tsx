import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import type { EpochMs } from '@domain/document';
import type { Inquiry } from '@domain/inquiry/types';

import { InquiryAuthor } from './inquiry-author';
import { InquiryBadges } from './inquiry-badges';

const BUBBLE_CLASSES = { question: 'bg-surfaceCard', reply: 'bg-infoTint' };

type MessageProps = {
  variant: keyof typeof BUBBLE_CLASSES;
  author: ReactElement;
  sentAt: EpochMs;
  body: string;
};

function ThreadMessage({ variant, author, sentAt, body }: MessageProps): ReactElement {
  const { formatTime } = useFormatters();
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        {author}
        <Text variant="caption" color="tertiary">
          {formatTime(sentAt, 'dayAndTime')}
        </Text>
      </View>
      <View className={`ml-4 rounded-card rounded-tl-md border border-border p-4 ${BUBBLE_CLASSES[variant]}`}>
        <Text selectable>{body}</Text>
      </View>
    </View>
  );
}

function OperatorAuthor(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-touch shrink flex-row items-center gap-2.5">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-info">
        <Icon name="shield-checkmark" size={17} color="inverse" />
      </View>
      <Text variant="label" color="info" className="shrink">
        {t('inquiry.thread.operator')}
      </Text>
    </View>
  );
}

type Props = { inquiry: Inquiry };

export function InquiryThread({ inquiry }: Props): ReactElement {
  const { userId, body, createdAt, reply, answeredAt } = inquiry;
  return (
    <View className="gap-3">
      <InquiryBadges inquiry={inquiry} />
      <ThreadMessage
        variant="question"
        author={<InquiryAuthor userId={userId} />}
        sentAt={createdAt}
        body={body}
      />
      {reply !== null && answeredAt !== null && (
        <ThreadMessage variant="reply" author={<OperatorAuthor />} sentAt={answeredAt} body={reply} />
      )}
    </View>
  );
}
