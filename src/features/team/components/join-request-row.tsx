import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, ConfirmSheet, Text } from '@/components/ui';
import { useRoster } from '@/features/membership';
import { useFormatters } from '@/i18n/use-formatters';
import { getErrorDetails } from '@/lib/errors';
import { joinDetails } from '@/lib/join-details';
import { showErrorToast } from '@/lib/toast';
import { useDisclosure } from '@/lib/use-disclosure';
import { listTakenJerseys } from '@domain/team/roster';
import type { Membership } from '@domain/team/types';

import { JerseyClashSheet } from './jersey-clash-sheet';
import { MemberRow } from './member-row';
import { useApproveRequest, useRejectRequest } from '../membership-hooks';

type Props = { request: Membership };

function ApproveButton({ request }: Props): ReactElement {
  const { t } = useTranslation();
  const clashSheet = useDisclosure();
  const approveRequest = useApproveRequest(request);

  function handleError(error: Error): void {
    if (getErrorDetails(error).reason === 'jersey_taken') clashSheet.open();
    else showErrorToast(error);
  }

  return (
    <>
      <Button
        size="compact"
        label={t('team.admin.approve')}
        accessibilityLabel={t('team.admin.approveMember', { name: request.user.displayName })}
        isLoading={approveRequest.isPending}
        onPress={() => approveRequest.mutate({ jersey: request.jersey }, { onError: handleError })}
        className="flex-1"
      />
      {clashSheet.isOpen && <JerseyClashSheet request={request} onClose={clashSheet.close} />}
    </>
  );
}

function RejectButton({ request }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const rejectRequest = useRejectRequest(request);
  const name = request.user.displayName;
  return (
    <>
      <Button
        size="compact"
        variant="secondary"
        label={t('team.admin.reject')}
        accessibilityLabel={t('team.admin.rejectMember', { name })}
        onPress={confirmation.open}
        className="flex-1"
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('team.admin.rejectTitle', { name })}
          message={t('team.admin.rejectMessage')}
          confirmLabel={t('team.admin.reject')}
          isLoading={rejectRequest.isPending}
          onConfirm={rejectRequest.mutate}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}

export function JoinRequestRow({ request }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const navigation = useNavigation();
  const { teamId, userId, jersey, position, message, updatedAt } = request;
  const { data: roster = [] } = useRoster(teamId);
  const isJerseyTaken = jersey !== null && listTakenJerseys(roster, userId).includes(jersey);
  return (
    <View className="pt-1">
      <MemberRow
        member={request}
        subtitle={joinDetails(position && t(`common.positions.${position}`), formatTimeAgo(updatedAt))}
        onPress={() => navigation.navigate('Player', { userId })}
      />
      <View className="gap-3 px-4 pb-4">
        {isJerseyTaken && (
          <Badge tone="danger" label={t('team.admin.takenBadge', { jersey })} className="self-start" />
        )}
        {message !== null && (
          <View className="rounded-control bg-fillSubtle px-3.5 py-2.5">
            <Text variant="detail" color="secondary">
              {message}
            </Text>
          </View>
        )}
        <View className="flex-row gap-2">
          <RejectButton request={request} />
          <ApproveButton request={request} />
        </View>
      </View>
    </View>
  );
}
