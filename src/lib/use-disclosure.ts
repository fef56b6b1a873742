import { useState } from 'react';

export type Disclosure = { isOpen: boolean; open(): void; close(): void };

/** The open state of a bottom sheet or viewer. */
export function useDisclosure(isInitiallyOpen = false): Disclosure {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
