import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { Post } from '@domain/board/types';

import { useAuthorStaffRole, useTeamNotices } from '../hooks/post-queries';

function NoticeRow({ notice }: { notice: Post }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo, formatUserName } = useFormatters();
  const navigation = useNavigation();
  const role = useAuthorStaffRole(notice);
  const authorName = formatUserName(notice.author);

  return (
    <ListRow
      title={notice.title}
      subtitle={joinDetails(
        role ? `${t(`common.roles.${role}`)} ${authorName}` : authorName,
        formatTimeAgo(notice.createdAt),
        notice.commentCount > 0 && t('board.comment.count', { count: notice.commentCount }),
      )}
      hasChevron={false}
      onPress={() => navigation.navigate('Post', { postId: notice.id })}
    />
  );
}

/** The latest notices of `teamIds`. Renders nothing while there are none. */
export function TeamNotices({ teamIds }: { teamIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = useTeamNotices(teamIds);
  if (notices.length === 0) return null;

  return (
    <Section
      title={t('board.notice.teamNotices')}
      caption={t('common.seeAll')}
      onCaptionPress={() => navigation.navigate('Tabs', { screen: 'Boards', params: { board: 'team' } })}
    >
      <RowGroup>
        {notices.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
      </RowGroup>
    </Section>
  );
}
