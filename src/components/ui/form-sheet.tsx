import type { ComponentProps, ReactElement } from 'react';

import { useDisclosure } from '@/lib/use-disclosure';

import { BottomSheet } from './bottom-sheet';
import { DiscardSheet } from './discard-sheet';

type Props = ComponentProps<typeof BottomSheet> & { hasUnsavedChanges: boolean };

/** A BottomSheet that asks before typed text is discarded. Its caller holds the form, so the text survives. */
export function FormSheet({ hasUnsavedChanges, onClose, ...sheetProps }: Props): ReactElement {
  const confirmation = useDisclosure();
  if (confirmation.isOpen) return <DiscardSheet onConfirm={onClose} onClose={confirmation.close} />;
  return <BottomSheet {...sheetProps} onClose={hasUnsavedChanges ? confirmation.open : onClose} />;
}
