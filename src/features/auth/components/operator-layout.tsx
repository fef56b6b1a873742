import type { ReactElement, ReactNode } from 'react';

import { ErrorState, Screen } from '@/components/ui';

import { useSession } from '../session';

function OperatorGuard({ children }: { children: ReactNode }): ReactNode {
  if (useSession().isOperator) return children;
  return (
    <Screen title="">
      <ErrorState details={{ reason: 'operator_required' }} />
    </Screen>
  );
}

/** The `layout` or `screenLayout` of operator routes. Anyone else gets the no-permission state. */
export function renderOperatorLayout({ children }: { children: ReactNode }): ReactElement {
  return <OperatorGuard>{children}</OperatorGuard>;
}
