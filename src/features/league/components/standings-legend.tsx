import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';
import type { SeasonRules } from '@domain/season/types';

import { RulesSheet } from './rules-sheet';

type Props = { rules: SeasonRules; hasPlayoffLine: boolean };

export function StandingsLegend({ rules, hasPlayoffLine }: Props): ReactElement {
  const { t } = useTranslation();
  const rulesSheet = useDisclosure();
  return (
    <View className="-my-3 flex-row items-center justify-end gap-3 px-2">
      {hasPlayoffLine && (
        <View className="flex-1 flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full bg-info" />
          <Text variant="caption" color="tertiary" className="shrink">
            {t('league.standings.playoffPosition')}
          </Text>
        </View>
      )}
      <Touchable
        label={t('league.rules.title')}
        onPress={rulesSheet.open}
        className="min-h-touch flex-row items-center gap-1"
      >
        <Text variant="caption" color="tertiary">
          {t('league.rules.title')}
        </Text>
        <Icon name="information-circle-outline" size={16} color="tertiary" />
      </Touchable>
      {rulesSheet.isOpen && <RulesSheet rules={rules} onClose={rulesSheet.close} />}
    </View>
  );
}
