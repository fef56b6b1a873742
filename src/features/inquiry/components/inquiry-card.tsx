import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { Inquiry } from '@domain/inquiry/types';

import { InquiryAuthor } from './inquiry-author';
import { InquiryBadges } from './inquiry-badges';
import { useOpenInquiry } from '../hooks';

const LABEL_EXCERPT_LENGTH = 100;

type Props = { inquiry: Inquiry; isAuthorShown?: boolean };

export function InquiryCard({ inquiry, isAuthorShown = false }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const openInquiry = useOpenInquiry();
  const timeAgo = formatTimeAgo(inquiry.createdAt);

  return (
    <Card className="mb-3">
      <Touchable
        label={joinDetails(
          inquiry.body.slice(0, LABEL_EXCERPT_LENGTH),
          t(`inquiry.statuses.${inquiry.status}`),
          timeAgo,
        )}
        onPress={() => openInquiry(inquiry)}
        className="gap-2.5 p-4"
      >
        <View className="flex-row items-center justify-between gap-2">
          <InquiryBadges inquiry={inquiry} />
          <Text variant="caption" color="tertiary">
            {timeAgo}
          </Text>
        </View>
        <Text numberOfLines={2}>{inquiry.body}</Text>
        {inquiry.reply !== null && (
          <View className="flex-row gap-2 rounded-control bg-fillSubtle px-3 py-2.5">
            <Icon name="return-down-forward" size={16} color="success" />
            <Text variant="detail" color="secondary" numberOfLines={2} className="flex-1">
              {inquiry.reply}
            </Text>
          </View>
        )}
      </Touchable>
      {isAuthorShown && (
        <View className="flex-row border-t border-border px-4 py-1">
          <InquiryAuthor userId={inquiry.userId} />
        </View>
      )}
    </Card>
  );
}
