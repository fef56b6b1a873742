import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '@/components/ui';
import { playSuccessHaptic } from '@/lib/haptics';

import { PostForm } from '../components/post-form';
import { PostSkeleton } from '../components/skeletons';
import { useBoardName } from '../hooks/board-name';
import { usePost } from '../hooks/post-queries';

export function EditPostScreen({ route }: StaticScreenProps<{ postId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePost(route.params.postId);

  function returnToPost(): void {
    playSuccessHaptic();
    navigation.goBack();
  }

  return (
    <Screen title={t('board.form.editTitle')} subtitle={useBoardName(query.data)}>
      <QueryView query={query} skeleton={<PostSkeleton />}>
        {(post) => <PostForm scope={post} post={post} onSaved={returnToPost} />}
      </QueryView>
    </Screen>
  );
}
