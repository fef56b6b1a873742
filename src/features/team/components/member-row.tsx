import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import { isStaffMembership } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';

import { JerseyLabel } from './jersey-label';

type Props = { member: Membership; subtitle?: string; trailing?: ReactNode; onPress(): void };

export function MemberRow({ member, subtitle, trailing, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useFormatters().formatUserName(member.user);
  const staffLabel = isStaffMembership(member) && t(`common.roles.${member.role}`);
  const { jersey } = member;
  return (
    <ListRow
      leading={<Avatar user={member.user} colorId={member.teamId} />}
      title={name}
      subtitle={joinDetails(staffLabel, subtitle)}
      accessibilityLabel={joinDetails(name, staffLabel, jersey !== null && `#${jersey}`, subtitle)}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <>
          {jersey === null ? (
            <Text variant="numeralMedium" color="tertiary">
              –
            </Text>
          ) : (
            <JerseyLabel jersey={jersey} />
          )}
          {trailing}
        </>
      }
    />
  );
}
