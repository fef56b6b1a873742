import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './text';

export function Wordmark({ fontSize = 30 }: { fontSize?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    // The padding keeps Android from clipping the last italic letter.
    <Text
      role="heading"
      aria-label={t('common.appName')}
      variant="wordmark"
      color="accent"
      allowFontScaling={false}
      className="pr-1"
      style={{ fontSize, lineHeight: fontSize * 1.25 }}
    >
      BINGPAN
    </Text>
  );
}
