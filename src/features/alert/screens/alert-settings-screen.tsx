import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, RowGroup, Screen, ScrollContent, Section, SwitchRow, Text } from '@/components/ui';
import { useSession } from '@/features/auth';
import { isPushEnabled } from '@domain/alert/alert-prefs';
import { ALERT_TYPES, type AlertType } from '@domain/alert/types';

import { AlertTypeIcon } from '../components/alert-type-icon';
import { PushPermissionBanner } from '../components/push-permission-banner';
import { useAlertPrefs, useSaveAlertPref } from '../hooks';

const GROUPS = ['games', 'team', 'community'] as const;

const GROUP_BY_TYPE: Record<AlertType, (typeof GROUPS)[number]> = {
  new_game: 'games',
  game_changed: 'games',
  game_result: 'games',
  sheet_returned: 'games',
  sheet_submitted: 'games',
  join_request: 'team',
  join_decision: 'team',
  role_change: 'team',
  new_comment: 'community',
  inquiry_reply: 'community',
};

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOperator } = useSession();
  const query = useAlertPrefs();
  const savePref = useSaveAlertPref();
  const receivableTypes = ALERT_TYPES.filter((type) => isOperator || type !== 'sheet_submitted');

  return (
    <Screen title={t('alert.settings.title')}>
      <QueryView query={query}>
        {(prefs) => (
          <ScrollContent>
            <PushPermissionBanner />
            <Text variant="detail" color="secondary">
              {t('alert.settings.message')}
            </Text>
            {GROUPS.map((group) => (
              <Section key={group} title={t(`alert.settings.groups.${group}`)}>
                <RowGroup>
                  {receivableTypes
                    .filter((type) => GROUP_BY_TYPE[type] === group)
                    .map((type) => (
                      <SwitchRow
                        key={type}
                        leading={<AlertTypeIcon type={type} />}
                        title={t(`alert.settings.types.${type}.title`)}
                        subtitle={t(`alert.settings.types.${type}.description`)}
                        value={isPushEnabled(prefs, type)}
                        onChange={(isEnabled) => savePref.mutate({ type, isEnabled })}
                      />
                    ))}
                </RowGroup>
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
