import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, List, QueryView, Skeleton, SkeletonBlock } from '@/components/ui';

import { ReportCard } from './report-card';
import { useOpenReports } from '../hooks';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-56 rounded-card" />
    <SkeletonBlock className="h-56 rounded-card" />
  </Skeleton>
);

export function ReportList(): ReactElement {
  const { t } = useTranslation();
  const query = useOpenReports();
  return (
    <QueryView query={query} skeleton={SKELETON}>
      {(reports) => (
        <List
          query={query}
          data={reports}
          keyExtractor={(report) => report.id}
          // The list recycles rows, and an open confirmation must not pass to another report.
          renderItem={({ item: report }) => <ReportCard key={report.id} report={report} />}
          ListEmptyComponent={
            <EmptyState
              icon="checkmark"
              title={t('moderation.reports.emptyTitle')}
              message={t('moderation.reports.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}
