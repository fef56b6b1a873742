import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextVariant } from './text';
import { useVoiceOverAnnouncement } from './use-voice-over-announcement';

type Props = { text: string | undefined; variant?: TextVariant; className?: string };

/** A validation error, which screen readers announce as it appears. Renders nothing without `text`. */
export function ErrorText({ text, variant = 'caption', className }: Props): ReactElement | null {
  useVoiceOverAnnouncement(text);
  if (text === undefined) return null;
  return (
    <View aria-live="polite" className={className}>
      <Text role="alert" variant={variant} color="danger">
        {text}
      </Text>
    </View>
  );
}
