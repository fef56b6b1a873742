import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Badge, Text } from '@/components/ui';
import type { EventEntry } from '@/features/draft';

import { InlineScore } from './scoreboard';
import { LIST_BY_EVENT_TYPE } from '../content-edits';
import { useEditor } from '../editor-context';

type TitleProps = { type: EventEntry['type']; isEditingRow: boolean };

const EntryTitle = memo(function EntryTitle({ type, isEditingRow }: TitleProps): ReactElement {
  const { t } = useTranslation();
  const { game, draft } = useEditor();
  const rowCount = draft.content[LIST_BY_EVENT_TYPE[type]].length;
  return (
    <View className="min-h-8 flex-row items-center justify-between gap-2">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="header">
          {t(isEditingRow ? `sheet.${type}.edit` : `sheet.${type}.add`)}
        </Text>
        {!isEditingRow && rowCount > 0 && (
          <Badge tone="success" label={t('sheet.entry.savedCount', { rowCount })} />
        )}
      </View>
      <InlineScore game={game} content={draft.content} />
    </View>
  );
});

type Props = TitleProps & { onSwipeDown(): void };

export function EntryHeader({ onSwipeDown, ...titleProps }: Props): ReactElement {
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onSwipeDown);
  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false}>
        <View className="mb-1 mt-2 h-1 w-10 self-center rounded-full bg-textTertiary opacity-40" />
        <EntryTitle {...titleProps} />
      </View>
    </GestureDetector>
  );
}
