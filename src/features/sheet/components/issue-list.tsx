import type { ReactElement } from 'react';

import { ErrorText } from '@/components/ui';
import { getReasonText } from '@/lib/errors';
import type { SheetList } from '@domain/sheet/sheet-issue';

import { useEditor } from '../editor-context';

type Props = { list: SheetList | null; rowIndex?: number | null; className?: string };

/** The broken rules of one row or, without `rowIndex`, of the list as a whole. */
export function IssueList({ list, rowIndex = null, className }: Props): ReactElement[] {
  return useEditor()
    .issues.filter((issue) => issue.list === list && issue.rowIndex === rowIndex)
    .map((issue) => <ErrorText key={issue.reason} text={getReasonText(issue)} className={className} />);
}
