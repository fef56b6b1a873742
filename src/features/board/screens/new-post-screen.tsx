import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { playSuccessHaptic } from '@/lib/haptics';
import type { BoardScope } from '@domain/board/types';

import { PostForm } from '../components/post-form';
import { useBoardName } from '../hooks/board-name';

export function NewPostScreen({ route }: StaticScreenProps<BoardScope>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPost(postId: string): void {
    playSuccessHaptic();
    navigation.dispatch(StackActions.replace('Post', { postId }));
  }

  return (
    <Screen title={t('board.form.newTitle')} subtitle={useBoardName(route.params)}>
      <PostForm scope={route.params} onSaved={openPost} />
    </Screen>
  );
}
