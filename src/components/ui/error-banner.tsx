import type { ReactElement } from 'react';

import { getErrorText } from '@/lib/errors';

import { Banner } from './banner';
import { useVoiceOverAnnouncement } from './use-voice-over-announcement';

/** A form's failed submission. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const message = error ? getErrorText(error) : undefined;
  useVoiceOverAnnouncement(message);
  return error && <Banner tone="danger" icon="alert-circle" message={message} />;
}
