import type { ReactElement } from 'react';

import { Icon } from './icon';

/** The state of a checkbox or radio row. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isChecked ? 'accent' : 'tertiary'}
    />
  );
}
