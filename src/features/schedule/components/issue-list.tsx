import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, TONES } from '@/components/ui';
import { type CheckedRow, isBlockingIssue } from '@domain/schedule/check-schedule';

import { formatIssue } from '../format-issue';

const ERROR_STYLE = { ...TONES.danger, icon: 'alert-circle' } as const;
const WARNING_STYLE = { ...TONES.accent, icon: 'warning' } as const;

export function IssueList({ row: { rowNumber, issues } }: { row: CheckedRow }): ReactElement | null {
  if (issues.length === 0) return null;
  return (
    <View className="gap-1">
      {issues.map((issue, index) => {
        const { className, color, icon } = isBlockingIssue(issue) ? ERROR_STYLE : WARNING_STYLE;
        return (
          <View key={index} className={`flex-row gap-1.5 rounded-xl px-2.5 py-2 ${className}`}>
            <Icon name={icon} size={15} color={color} />
            <Text variant="caption" color={color} className="flex-1">
              {formatIssue(issue, rowNumber)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
