import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components/ui';

import { type LegalDocument, LegalText } from '../components/legal-text';

export function LegalScreen({ route }: StaticScreenProps<{ document: LegalDocument }>): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  return (
    <Screen title={t(`legal.${document}.title`)}>
      <ScrollContent>
        <LegalText document={document} />
      </ScrollContent>
    </Screen>
  );
}
