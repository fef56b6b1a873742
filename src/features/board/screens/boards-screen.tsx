import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Tabs, TabScreen } from '@/components/ui';
import { type Board, BOARDS } from '@domain/board/types';

import { MarketBoard } from '../components/market-board';
import { OwnTeamBoards } from '../components/own-team-boards';
import { PostList } from '../components/post-list';

type Props = { route: { params?: { board: Board } } };

export function BoardsScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAvailableOnly, setIsAvailableOnly] = useState(false);
  const board = route.params?.board ?? 'global';

  const availabilityFilter = (
    <Chip
      role="checkbox"
      label={t('board.market.availableOnly')}
      isSelected={isAvailableOnly}
      onPress={() => setIsAvailableOnly(!isAvailableOnly)}
    />
  );
  const tabs = (
    <Tabs
      options={BOARDS.map((value) => ({ value, label: t(`board.tabs.${value}`) }))}
      value={board}
      onChange={(value) => navigation.dispatch(CommonActions.setParams({ board: value }))}
    />
  );

  return (
    <TabScreen
      title={t('common.tabs.boards')}
      actions={board === 'market' && availabilityFilter}
      headerContent={tabs}
    >
      {board === 'global' && <PostList board="global" teamId={null} />}
      {board === 'team' && <OwnTeamBoards />}
      {board === 'market' && (
        <MarketBoard
          isAvailableOnly={isAvailableOnly}
          onClearAvailability={() => setIsAvailableOnly(false)}
        />
      )}
    </TabScreen>
  );
}
