import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/components/photo';
import { Card, ChoiceField, Field, SwitchRow, Text, TextField } from '@/components/ui';
import { getFormPhotoUri } from '@/lib/form-photo';
import { useServices } from '@/services/services';
import { priceTextSchema } from '@domain/board/price';
import { MARKET_CATEGORIES } from '@domain/board/types';
import { LIMITS } from '@domain/limits';

import { formatPrice } from '../format-price';
import type { PostFormControl } from '../hooks/post-form';

type Props = { control: PostFormControl };

export function PhotosField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  return (
    <Field label={t('board.form.photos')} isOptional>
      <PhotoStrip
        uris={photos.map((photo) => getFormPhotoUri(photo, mediaStore))}
        maxCount={LIMITS.post.photoCount}
        onAdd={(uris) => onChange([...photos, ...uris.map((uri) => ({ uri }))])}
        onRemove={(removedIndex) => onChange(photos.filter((_, index) => index !== removedIndex))}
      />
    </Field>
  );
}

export function ListingFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const priceKrw = priceTextSchema.safeParse(useWatch({ control, name: 'listing.priceKrw' })).data;
  return (
    <>
      <ChoiceField
        control={control}
        name="listing.category"
        label={t('board.form.category')}
        options={MARKET_CATEGORIES.map((value) => ({ value, label: t(`board.market.categories.${value}`) }))}
      />
      <TextField
        control={control}
        name="listing.priceKrw"
        label={t('board.form.price')}
        placeholder={t('board.form.pricePlaceholder')}
        inputMode="numeric"
        trailing={
          priceKrw !== undefined && (
            <Text variant="label" color="accent">
              {formatPrice(priceKrw)}
            </Text>
          )
        }
      />
    </>
  );
}

export function NoticeField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'isNotice' }).field;
  return (
    <Card>
      <SwitchRow
        icon="megaphone-outline"
        title={t('board.notice.pin')}
        subtitle={t('board.notice.hint')}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
