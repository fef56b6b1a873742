import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, Text, Touchable } from '@/components/ui';
import { useUserSummary } from '@/features/auth';
import { useFormatters } from '@/i18n/use-formatters';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Report } from '@domain/board/types';

import { RemovalSheet } from './removal-sheet';
import { ReportedContent } from './reported-content';
import { useDismissReport, useReportedContent } from '../hooks';

type Props = { report: Report };

function ReporterNote({ report: { reporterId, detail } }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const navigation = useNavigation();
  const label = t('moderation.reports.reporter', { name: formatUserName(useUserSummary(reporterId)) });
  return (
    <Touchable
      label={`${label} ${detail}`}
      onPress={() => navigation.navigate('Player', { userId: reporterId })}
      className="min-h-touch justify-center gap-0.5 py-2.5"
    >
      <Text variant="caption" color="tertiary" numberOfLines={1}>
        {label}
      </Text>
      {detail !== '' && <Text variant="detail">{detail}</Text>}
    </Touchable>
  );
}

export function ReportCard({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const contentQuery = useReportedContent(report);
  const dismissal = useDismissReport(report.id);
  const removalSheet = useDisclosure();
  const kind = report.commentId === null ? 'post' : 'comment';

  return (
    <Card className="mb-3 p-4">
      <View className="mb-3 flex-row items-center gap-1.5">
        <Badge tone="danger" label={t(`board.report.reasons.${report.reason}`)} className="shrink" />
        <Badge label={t(`moderation.reports.kinds.${kind}`)} />
        <Text variant="caption" color="tertiary" className="ml-auto">
          {formatTimeAgo(report.createdAt)}
        </Text>
      </View>
      <ReportedContent postId={report.postId} query={contentQuery} />
      <ReporterNote report={report} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="compact"
          label={t('moderation.reports.dismiss')}
          isLoading={dismissal.isPending}
          onPress={dismissal.mutate}
          className="flex-1"
        />
        {contentQuery.data && (
          <Button
            variant="danger"
            size="compact"
            label={t('moderation.reports.remove')}
            onPress={removalSheet.open}
            className="flex-1"
          />
        )}
      </View>
      {removalSheet.isOpen && contentQuery.data && (
        <RemovalSheet
          reportId={report.id}
          kind={kind}
          content={contentQuery.data}
          onClose={removalSheet.close}
        />
      )}
    </Card>
  );
}
