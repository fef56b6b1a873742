import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup, Text, Touchable } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useFormatters } from '@/i18n/use-formatters';
import type { UserSummary } from '@domain/account/types';
import type { Appearance } from '@domain/statistics/types';

type PlayerLine = Appearance & UserSummary & { userId: string };

export type Column = { label: string; getValue(line: PlayerLine): string | number; isHighlighted?: boolean };

const CELL_CLASS = 'w-12 text-center';

function PlayerRow({ line, columns }: { line: PlayerLine; columns: Column[] }): ReactElement {
  const { formatUserName } = useFormatters();
  const navigation = useNavigation();
  const isOwnRow = useSession().userId === line.userId;
  const name = formatUserName(line);
  const cellLabels = columns.map((column) => `${column.label} ${column.getValue(line)}`);

  return (
    <Touchable
      label={[name, ...cellLabels].join(', ')}
      onPress={() => navigation.navigate('Player', { userId: line.userId })}
      className={`min-h-touch flex-row items-center pl-4 pr-2 ${isOwnRow ? 'bg-accentTint' : ''}`}
    >
      <Text variant="numeral" color="tertiary" className="w-7">
        {line.jersey}
      </Text>
      <Text variant="label" numberOfLines={1} className="flex-1">
        {name}
      </Text>
      {columns.map(({ label, getValue, isHighlighted }) => {
        const value = getValue(line);
        const valueColor = isHighlighted ? 'accent' : 'primary';
        return (
          <Text
            key={label}
            variant="numeral"
            color={value === 0 ? 'tertiary' : valueColor}
            className={CELL_CLASS}
          >
            {value}
          </Text>
        );
      })}
    </Touchable>
  );
}

type Props = { title: string; lines: PlayerLine[]; columns: Column[] };

export function PlayerTable({ title, lines, columns }: Props): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <RowGroup>
      <View aria-hidden className="flex-row items-center py-2.5 pl-4 pr-2">
        <Text variant="micro" color="tertiary" className="flex-1">
          {title}
        </Text>
        {columns.map(({ label }) => (
          <Text
            key={label}
            variant="micro"
            color="tertiary"
            numberOfLines={1}
            adjustsFontSizeToFit
            className={CELL_CLASS}
          >
            {label}
          </Text>
        ))}
      </View>
      {lines.map((line) => (
        <PlayerRow key={line.userId} line={line} columns={columns} />
      ))}
    </RowGroup>
  );
}
