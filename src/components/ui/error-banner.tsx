import type { ReactElement } from 'react';

import { getErrorText } from '@/lib/errors';

import { Banner } from './banner';

/** A form's failed submission. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  return error && <Banner tone="danger" icon="alert-circle" message={getErrorText(error)} />;
}
