import type { ReactNode } from 'react';

export function DraftProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
