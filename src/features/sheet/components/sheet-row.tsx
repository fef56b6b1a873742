import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, TeamLogo, Text, Touchable } from '@/components/ui';
import { showActionToast } from '@/lib/toast';
import type { TeamSummary } from '@domain/team/types';

import { IssueList } from './issue-list';

type Props = {
  list: 'goals' | 'penalties' | 'goalieLines';
  rowIndex: number;
  team: TeamSummary;
  title: string;
  subtitle: string;
  time?: { clockTime: string; period: string };
  onEdit(): void;
  onRemove(): void;
  onRestore(): void;
};

/** A numbered row with its errors. Pressing it edits it, and removing it offers an undo. */
export function SheetRow({
  list,
  rowIndex,
  team,
  title,
  subtitle,
  time,
  onEdit,
  onRemove,
  onRestore,
}: Props): ReactElement {
  const { t } = useTranslation();
  const rowName = t(`sheet.rows.names.${list}`, { row: rowIndex + 1 });

  function removeRow(): void {
    onRemove();
    showActionToast(t('sheet.rows.removed', { rowName }), { label: t('common.undo'), onPress: onRestore });
  }

  return (
    <View>
      <View className="flex-row items-center pr-1">
        <Touchable
          label={[rowName, team.name, time?.period, time?.clockTime, title, subtitle]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onEdit()}
          className="min-h-14 flex-1 flex-row items-center gap-2 py-2.5 pl-3"
        >
          <Text variant="numeral" color="tertiary" className="min-w-4 text-center">
            {rowIndex + 1}
          </Text>
          <TeamLogo team={team} size={28} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="tertiary" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          {time && (
            <View className="items-end">
              <Text variant="numeral">{time.clockTime}</Text>
              <Text variant="micro" color="tertiary">
                {time.period}
              </Text>
            </View>
          )}
        </Touchable>
        <IconButton
          icon="close"
          variant="plain"
          color="tertiary"
          label={t('sheet.rows.remove', { rowName })}
          onPress={removeRow}
        />
      </View>
      <IssueList list={list} rowIndex={rowIndex} className="bg-dangerTint px-4 py-2" />
    </View>
  );
}

export function AddRow({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      className="min-h-control flex-row items-center gap-2.5 px-4 py-2"
    >
      <Icon name="add-circle" size={24} color="accent" />
      <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
