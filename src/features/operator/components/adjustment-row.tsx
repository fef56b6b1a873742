import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet, IconButton, TeamLogo, Text, Touchable } from '@/components/ui';
import { formatPointAdjustment } from '@/features/season';
import { joinDetails } from '@/lib/join-details';
import { useCallable } from '@/lib/use-callable';
import { useDisclosure } from '@/lib/use-disclosure';
import { removePointAdjustmentCallable } from '@domain/season/callables';
import type { PointAdjustment } from '@domain/season/types';
import type { TeamSummary } from '@domain/team/types';

type Props = { seasonId: string; team: TeamSummary; adjustment: PointAdjustment };

export function AdjustmentRow({ seasonId, team, adjustment: { id, points, reason } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmation = useDisclosure();
  const removeAdjustment = useCallable(removePointAdjustmentCallable);
  const pointsText = formatPointAdjustment(points);

  return (
    <View className="flex-row items-center pr-1.5">
      <Touchable
        label={joinDetails(team.name, pointsText, reason)}
        onPress={() => navigation.navigate('Team', { teamId: team.id })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-1"
      >
        <TeamLogo team={team} />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{team.name}</Text>
          <Text variant="caption" color="tertiary">
            {reason}
          </Text>
        </View>
        <Text variant="numeralLarge" color={points > 0 ? 'success' : 'danger'}>
          {pointsText}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="tertiary"
        label={t('operator.remove', { name: `${team.name} ${pointsText}` })}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('operator.adjustments.removeTitle')}
          message={t('operator.adjustments.removeMessage', { name: team.name, points: pointsText })}
          confirmLabel={t('common.delete')}
          isLoading={removeAdjustment.isPending}
          onConfirm={() =>
            removeAdjustment.mutate({ seasonId, adjustmentId: id }, { onSuccess: confirmation.close })
          }
          onClose={confirmation.close}
        />
      )}
    </View>
  );
}
