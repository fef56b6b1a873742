import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '@/components/ui';

import { type LegalDocument, LegalText } from './legal-text';

type Props = { document: LegalDocument; onClose(): void };

export function LegalSheet({ document, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t(`legal.${document}.title`)} onClose={onClose}>
      <LegalText document={document} />
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}
