import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, type IconName, type Tone } from '@/components/ui';
import { getReasonText } from '@/lib/errors';
import { useIsOnline } from '@/lib/network';

import { type Draft, getDraftId } from '../draft-format';
import { useDraftState } from '../state-hooks';

type DisplayStatus = Draft['status'] | 'uploading';

const APPEARANCES: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  editing: { icon: 'create', tone: 'accent' },
  queued: { icon: 'time', tone: 'info' },
  uploading: { icon: 'cloud-upload', tone: 'info' },
  refused: { icon: 'alert-circle', tone: 'danger' },
};

function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 rounded-full bg-fill"
    >
      <View className="h-full min-w-1.5 rounded-full bg-info" style={{ width: `${percent}%` }} />
    </View>
  );
}

type Props = {
  draft: Draft;
  /** Names the game, where the screen does not. */
  gameLabel?: string;
  /** Whether the draft can no longer be submitted. */
  isClosed?: boolean;
  onPress?(): void;
  children?: ReactNode;
};

/** A draft's state: being edited, queued, uploading or refused. */
export function DraftBanner({ draft, gameLabel, isClosed = false, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSending = useDraftState((state) => state.sendingDraftId === getDraftId(draft));
  const status = isSending && draft.status === 'queued' ? 'uploading' : draft.status;
  const photoCount = draft.photos.length;
  const uploadedCount = draft.photos.filter((photo) => photo.key !== null).length;
  const title = t(`draft.statuses.${status}`);
  const messages: Record<DisplayStatus, string> = {
    editing: t(isClosed ? 'draft.closed' : 'draft.savedOnDevice'),
    queued: t(isOnline && draft.failure ? 'draft.retrying' : 'draft.waitingForConnection'),
    uploading: t('draft.uploadProgress', { uploadedCount, photoCount }),
    refused: getReasonText(draft.failure ?? { reason: 'unknown' }),
  };

  return (
    <Banner
      {...APPEARANCES[status]}
      title={title}
      message={gameLabel ? `${gameLabel}\n${messages[status]}` : messages[status]}
      onPress={onPress}
    >
      {/* Sending the record is one more step after the photos. */}
      {status === 'uploading' && (
        <ProgressBar label={messages.uploading} fraction={uploadedCount / (photoCount + 1)} />
      )}
      {children}
    </Banner>
  );
}
