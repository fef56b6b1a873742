import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Button, type SheetAction } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Game } from '@domain/game/types';

import { ForfeitSheet } from './forfeit-sheet';

/** What an operator can do with a game. Renders nothing for anyone else. */
export function OperatorGameActions({ game }: { game: Game }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOperator } = useSession();
  const menu = useDisclosure();
  const forfeitSheet = useDisclosure();
  if (!isOperator || game.status === 'cancelled') return null;

  const gameId = game.id;
  const actions: SheetAction[] = [
    {
      icon: 'create-outline',
      label: t(game.status === 'final' ? 'review.actions.correct' : 'review.actions.enterResult'),
      onPress: () => navigation.navigate('SheetEditor', { gameId, isOperatorEdit: true }),
    },
    {
      icon: 'calendar-outline',
      label: t(game.status === 'scheduled' ? 'review.actions.moveOrCancel' : 'review.actions.move'),
      onPress: () => navigation.navigate('EditGame', { gameId }),
    },
    {
      icon: 'flag-outline',
      label: t('review.actions.forfeit'),
      isDestructive: true,
      onPress: forfeitSheet.open,
    },
  ];

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon="options-outline"
        label={t('review.actions.manage')}
        onPress={menu.open}
        className="flex-auto"
      />
      {game.status === 'awaiting_review' && (
        <Button
          icon="document-text"
          label={t('review.title')}
          onPress={() => navigation.navigate('Review', { gameId })}
          className="flex-auto"
        />
      )}
      {menu.isOpen && (
        <ActionSheet title={t('review.actions.manage')} actions={actions} onClose={menu.close} />
      )}
      {forfeitSheet.isOpen && <ForfeitSheet game={game} onClose={forfeitSheet.close} />}
    </View>
  );
}
