import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryView, Screen, ScrollContent } from '@/components/ui';
import { useSession } from '@/features/auth';

import { InquirySkeleton } from '../components/inquiry-skeleton';
import { InquiryThread } from '../components/inquiry-thread';
import { OperatorThread } from '../components/operator-thread';
import { useInquiry } from '../hooks';

type Props = StaticScreenProps<{ inquiryId: string }>;

export function InquiryScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOperator } = useSession();
  const query = useInquiry(route.params.inquiryId);

  return (
    <Screen title={t('inquiry.thread.title')}>
      <QueryView query={query} skeleton={<InquirySkeleton cardCount={2} />}>
        {(inquiry) =>
          isOperator ? (
            <OperatorThread key={inquiry.id} inquiry={inquiry} />
          ) : (
            <ScrollContent>
              <InquiryThread inquiry={inquiry} />
              {inquiry.status === 'open' && (
                <Banner
                  tone="info"
                  icon="hourglass-outline"
                  title={t('inquiry.thread.waitingTitle')}
                  message={t('inquiry.replyNotice')}
                />
              )}
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
