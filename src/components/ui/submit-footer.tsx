import type { ReactElement } from 'react';

import { Button } from './button';
import { ErrorBanner } from './error-banner';

type Props = {
  label: string;
  mutation: { error: Error | null; isPending: boolean };
  variant?: 'primary' | 'danger';
  onSubmit(): void;
};

/** A form's submit button, with the last failure directly above it, where scrolling cannot hide it. */
export function SubmitFooter({ label, mutation, variant, onSubmit }: Props): ReactElement {
  return (
    <>
      <ErrorBanner error={mutation.error} />
      <Button label={label} variant={variant} isLoading={mutation.isPending} onPress={onSubmit} />
    </>
  );
}
