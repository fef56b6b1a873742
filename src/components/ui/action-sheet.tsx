import type { ReactElement } from 'react';

import { BottomSheet } from './bottom-sheet';
import { RowGroup } from './card';
import type { IconName } from './icon';
import { ListRow } from './list-row';

export type SheetAction = { label: string; icon: IconName; isDestructive?: boolean; onPress(): void };

type Props = { title: string; actions: SheetAction[]; onClose(): void };

/** A menu. It calls `onClose` before the chosen action, so that the action can open another sheet. */
export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
