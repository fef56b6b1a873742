import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Card, IdentityGradient, TeamLogo, Text } from '@/components/ui';
import type { TeamSummary } from '@domain/team/types';

import { QrCode } from './qr-code';
import { useInvitation } from '../sharing-hooks';

type Props = { team: TeamSummary; onClose(): void };

export function InvitationSheet({ team, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { link, copyLink, shareLink } = useInvitation(team);
  return (
    <BottomSheet
      title={t('team.invitation.title')}
      message={t('team.invitation.description')}
      onClose={onClose}
    >
      <Card className="items-center gap-3 p-4">
        <IdentityGradient leftId={team.id} />
        <View className="max-w-full flex-row items-center gap-2">
          <TeamLogo team={team} />
          <Text variant="section" numberOfLines={1} className="shrink">
            {team.name}
          </Text>
        </View>
        <View accessible role="img" aria-label={t('team.invitation.qrCode')}>
          <QrCode content={link} size={196} />
        </View>
        <Text selectable variant="caption" color="secondary" className="text-center">
          {link}
        </Text>
      </Card>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('team.invitation.copy')}
          onPress={copyLink}
          className="flex-1"
        />
        <Button icon="share-outline" label={t('common.share')} onPress={shareLink} className="flex-1" />
      </View>
    </BottomSheet>
  );
}
