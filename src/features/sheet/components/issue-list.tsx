import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { getReasonText } from '@/lib/errors';
import type { SheetList } from '@domain/sheet/sheet-issue';

import { useEditor } from '../editor-context';

type Props = { list: SheetList | null; rowIndex?: number | null; className?: string };

/** The broken rules of one row or, without `rowIndex`, of the list as a whole. */
export function IssueList({ list, rowIndex = null, className }: Props): ReactElement[] {
  return useEditor()
    .issues.filter((issue) => issue.list === list && issue.rowIndex === rowIndex)
    .map((issue) => (
      <Text key={issue.reason} role="alert" variant="caption" color="danger" className={className}>
        {getReasonText(issue)}
      </Text>
    ));
}
