import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type Tone, TONES } from '@/components/ui';
import type { Outcome } from '@domain/game/outcome';

const TONE_BY_OUTCOME: Record<Outcome, Tone> = { win: 'success', loss: 'danger', tie: 'neutral' };

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  const { className, color } = TONES[TONE_BY_OUTCOME[outcome]];
  return (
    <View className={`h-[18px] w-[17px] items-center justify-center rounded-md ${className}`}>
      <Text variant="microStrong" color={color} allowFontScaling={false}>
        {t(`game.outcomeLetters.${outcome}`)}
      </Text>
    </View>
  );
}

/** A team's latest outcomes, oldest first. */
export function RecentForm({ outcomes }: { outcomes: Outcome[] }): ReactElement | null {
  const { t } = useTranslation();
  if (outcomes.length === 0) return null;
  const outcomeNames = outcomes.map((outcome) => t(`game.outcomes.${outcome}`)).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('game.recentForm')}: ${outcomeNames}`}
      className="flex-row gap-0.5"
    >
      {outcomes.map((outcome, index) => (
        <OutcomeBadge key={index} outcome={outcome} />
      ))}
    </View>
  );
}
