import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/components/photo';
import { ConfirmSheet, Section } from '@/components/ui';
import { LIMITS } from '@domain/limits';

import { useEditor } from '../editor-context';
import { useDraftPhotoUris } from '../hooks';

export function PhotoSection(): ReactElement {
  const { t } = useTranslation();
  const { draft, actions } = useEditor();
  const uris = useDraftPhotoUris(draft);
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);
  const limit = LIMITS.sheet.photoCount;

  function removePhoto(photoIndex: number): void {
    setRemovalIndex(null);
    actions.removePhoto(photoIndex);
  }

  return (
    <Section
      title={t('sheet.photos.title')}
      caption={draft.isOperatorEdit ? t('common.optional') : t('sheet.photos.range', { limit })}
    >
      <PhotoStrip uris={uris} maxCount={limit} onAdd={actions.addPhotos} onRemove={setRemovalIndex} />
      {removalIndex !== null && (
        <ConfirmSheet
          isDestructive
          title={t('sheet.photos.removeTitle', { number: removalIndex + 1 })}
          message={t('sheet.photos.removeMessage')}
          confirmLabel={t('common.photos.clear')}
          onConfirm={() => removePhoto(removalIndex)}
          onClose={() => setRemovalIndex(null)}
        />
      )}
    </Section>
  );
}
