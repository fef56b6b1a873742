import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useNow } from '@/lib/use-now';
import type { Game } from '@domain/game/types';
import { listSheetWarnings } from '@domain/sheet/sheet-warnings';
import type { SheetContent } from '@domain/sheet/types';

type Props = { game: Game; content: SheetContent };

export function SheetWarnings({ game, content }: Props): ReactElement | null {
  const { t } = useTranslation();
  const warnings = listSheetWarnings(content, game, useNow());
  if (warnings.length === 0) return null;
  const lines = warnings.map(({ type, ...values }) => t(`sheet.warnings.${type}`, values));
  return <Banner icon="warning" title={t('sheet.warnings.title')} message={lines.join('\n')} />;
}
