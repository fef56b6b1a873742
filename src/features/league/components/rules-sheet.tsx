import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Card, Section, Text } from '@/components/ui';
import type { SeasonRules } from '@domain/season/types';
import { DECISIONS, getDecisionPoints } from '@domain/standings/team-record';

function PointsCard({ points }: Pick<SeasonRules, 'points'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-1.5 px-4 py-3">
      {DECISIONS.map((decision) => (
        <View key={decision} accessible className="flex-row items-center gap-3">
          <Text className="flex-1">{t(`league.rules.results.${decision}`)}</Text>
          <Text variant="numeralMedium" color="accent">
            {getDecisionPoints(decision, points)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function TieBreakersCard({ tieBreakers }: Pick<SeasonRules, 'tieBreakers'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5 p-4">
      {tieBreakers.map((tieBreaker, index) => (
        <View key={tieBreaker} accessible className="flex-row gap-3">
          <View className="h-6 w-6 items-center justify-center rounded-full bg-infoTint">
            <Text variant="captionStrong" color="info">
              {index + 1}
            </Text>
          </View>
          <View className="flex-1 justify-center">
            <Text>{t(`league.tieBreakers.${tieBreaker}`)}</Text>
            {tieBreaker === 'headToHead' && (
              <Text variant="caption" color="tertiary">
                {t('league.rules.headToHeadDetail')}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

type Props = { rules: SeasonRules; onClose(): void };

export function RulesSheet({ rules, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('league.rules.title')} onClose={onClose}>
      <Section title={t('league.rules.points')}>
        <PointsCard points={rules.points} />
      </Section>
      {rules.tieBreakers.length > 0 && (
        <Section title={t('league.rules.tieBreakers')}>
          <TieBreakersCard tieBreakers={rules.tieBreakers} />
        </Section>
      )}
      <Text variant="detail" color="secondary">
        {t('league.rules.footnote', { forfeitScore: rules.forfeitScore })}
      </Text>
    </BottomSheet>
  );
}
