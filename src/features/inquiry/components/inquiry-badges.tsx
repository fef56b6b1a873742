import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type Tone } from '@/components/ui';
import type { Inquiry, InquiryStatus } from '@domain/inquiry/types';

const TONE_BY_STATUS: Record<InquiryStatus, Tone> = { open: 'accent', answered: 'success' };

type Props = { inquiry: Inquiry };

export function InquiryBadges({ inquiry: { category, status } }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <Badge tone={TONE_BY_STATUS[status]} label={t(`inquiry.statuses.${status}`)} />
      <Badge label={t(`inquiry.categories.${category}`)} />
    </View>
  );
}
