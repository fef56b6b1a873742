import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import { isStaffMembership } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';

import { RoleBadge } from './role-badge';

type Props = { member: Membership; subtitle?: string; trailing?: ReactNode; onPress(): void };

export function MemberRow({ member, subtitle, trailing, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useFormatters().formatUserName(member.user);
  const isStaff = isStaffMembership(member);
  const hasJersey = member.jersey !== null;
  return (
    <ListRow
      leading={<Avatar user={member.user} colorId={member.teamId} />}
      title={name}
      subtitle={subtitle}
      accessibilityLabel={joinDetails(
        name,
        isStaff && t(`common.roles.${member.role}`),
        hasJersey && `#${member.jersey}`,
        subtitle,
      )}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <>
          {isStaff && <RoleBadge role={member.role} />}
          <Text
            variant="numeralMedium"
            color={hasJersey ? 'primary' : 'tertiary'}
            className="min-w-6 text-right"
          >
            {member.jersey ?? '–'}
          </Text>
          {trailing}
        </>
      }
    />
  );
}
