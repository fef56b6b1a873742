import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { CONSENT_VERSION } from '@domain/account/consent';
import { parseSeoulTime } from '@domain/time/seoul-time';

export type LegalDocument = 'terms' | 'privacy';

export function LegalText({ document }: { document: LegalDocument }): ReactElement {
  const { t } = useTranslation();
  const effectiveDate = useFormatters().formatTime(parseSeoulTime(CONSENT_VERSION), 'date');
  const sections = t(`legal.${document}.sections`, { returnObjects: true });
  return (
    <View className="gap-section">
      <Card className="gap-2.5 p-4">
        <Badge tone="info" label={t('legal.version', { version: effectiveDate })} className="self-start" />
        <Text>{t(`legal.${document}.summary`)}</Text>
      </Card>
      {sections.map(({ heading, paragraphs }, index) => (
        <View key={heading} className="gap-2">
          <View className="flex-row items-center gap-2.5">
            <Text variant="numeralMedium" color="accent">
              {index + 1}
            </Text>
            <Text role="heading" variant="section" className="flex-1">
              {heading}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="secondary">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
