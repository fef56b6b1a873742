import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, List, QueryView, Screen, Tabs } from '@/components/ui';
import { INQUIRY_STATUSES, type InquiryStatus } from '@domain/inquiry/types';

import { InquiryCard } from '../components/inquiry-card';
import { InquirySkeleton } from '../components/inquiry-skeleton';
import { useInbox } from '../hooks';

export function InquiryInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<InquiryStatus>('open');
  const query = useInbox(status);
  const tabOptions = INQUIRY_STATUSES.map((value) => ({ value, label: t(`inquiry.statuses.${value}`) }));

  return (
    <Screen
      title={t('inquiry.inbox.title')}
      headerContent={<Tabs<InquiryStatus> options={tabOptions} value={status} onChange={setStatus} />}
    >
      <QueryView query={query} skeleton={<InquirySkeleton />}>
        {(inquiries) => (
          <List
            key={status}
            query={query}
            data={inquiries}
            keyExtractor={(inquiry) => inquiry.id}
            renderItem={({ item }) => <InquiryCard inquiry={item} isAuthorShown />}
            ListEmptyComponent={
              <EmptyState
                icon="mail-open"
                title={t(`inquiry.inbox.empty.${status}.title`)}
                message={t(`inquiry.inbox.empty.${status}.message`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
