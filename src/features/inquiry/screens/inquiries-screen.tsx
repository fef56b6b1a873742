import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FloatingButton, List, QueryView, Screen } from '@/components/ui';

import { InquiryCard } from '../components/inquiry-card';
import { InquirySkeleton } from '../components/inquiry-skeleton';
import { useOwnInquiries } from '../hooks';

export function InquiriesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnInquiries();
  const hasFloatingButton = query.data ? query.data.length > 0 : query.error !== null;
  const createAction = { label: t('inquiry.form.title'), onPress: () => navigation.navigate('NewInquiry') };

  return (
    <Screen title={t('inquiry.list.title')}>
      <QueryView query={query} skeleton={<InquirySkeleton />}>
        {(inquiries) => (
          <List
            query={query}
            data={inquiries}
            hasFloatingButton
            keyExtractor={(inquiry) => inquiry.id}
            renderItem={({ item }) => <InquiryCard inquiry={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="mail"
                title={t('inquiry.list.emptyTitle')}
                message={t('inquiry.list.emptyMessage')}
                action={createAction}
              />
            }
          />
        )}
      </QueryView>
      {hasFloatingButton && <FloatingButton {...createAction} />}
    </Screen>
  );
}
