import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoSourceSheet } from '@/components/photo';
import { Icon, Text, Touchable } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';
import { LIMITS } from '@domain/limits';

import { PinnedPhotos } from './pinned-photos';
import { useEditor } from '../editor-context';
import { useDraftPhotoUris } from '../hooks';

/** The draft's photos above the entry panel or, while it has none, a way to add one. */
export function EntryPhotos(): ReactElement {
  const { t } = useTranslation();
  const { draft, actions } = useEditor();
  const uris = useDraftPhotoUris(draft);
  const sourceSheet = useDisclosure();

  return (
    <>
      {uris.length > 0 ? (
        <PinnedPhotos uris={uris} />
      ) : (
        <Touchable
          label={t('sheet.photos.pin')}
          onPress={sourceSheet.open}
          className="min-h-touch grow flex-row items-center justify-center gap-2 rounded-control border border-dashed border-textTertiary bg-fillSubtle px-4"
        >
          <Icon name="camera" color="accent" />
          <Text variant="detail" color="secondary" className="shrink">
            {t('sheet.photos.pin')}
          </Text>
        </Touchable>
      )}
      {sourceSheet.isOpen && (
        <PhotoSourceSheet
          maxCount={LIMITS.sheet.photoCount}
          onPick={actions.addPhotos}
          onClose={sourceSheet.close}
        />
      )}
    </>
  );
}
