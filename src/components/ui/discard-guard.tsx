import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { DiscardSheet } from './discard-sheet';

type Props = {
  /** Usually `form.formState.isDirty && !mutation.isSuccess`. */
  hasUnsavedChanges: boolean;
};

/** Asks before the user leaves a form by the back button, a swipe or Android's back. */
export function DiscardGuard({ hasUnsavedChanges }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  // A form navigates away as soon as it has saved, one render before hasUnsavedChanges turns false.
  useEffect(() => {
    if (blockedAction && !hasUnsavedChanges) navigation.dispatch(blockedAction);
  }, [blockedAction, hasUnsavedChanges, navigation]);

  if (!blockedAction || !hasUnsavedChanges) return null;
  return (
    <DiscardSheet
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
