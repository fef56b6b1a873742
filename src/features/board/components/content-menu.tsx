import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useFormatters } from '@/i18n/use-formatters';
import type { AuthoredText, ContentTarget } from '@domain/board/types';

import { BlockSheet } from './block-sheet';
import { ReportSheet } from './report-sheet';

const BUTTON_PROPS = {
  post: { variant: 'filled', color: 'primary' },
  comment: { variant: 'plain', color: 'tertiary' },
} as const;

const SHEET_ICONS = { report: 'flag-outline', block: 'ban-outline', delete: 'trash-outline' } as const;
type SheetName = keyof typeof SHEET_ICONS;

type Props = {
  kind: keyof typeof BUTTON_PROPS;
  text: AuthoredText;
  /** Null for a private comment, which operators cannot read and so cannot review or delete. */
  target: ContentTarget | null;
  /** Listed before report, block and delete. */
  actions: SheetAction[];
  deletion: UseMutationResult<void, Error, void>;
};

/** The menu button of a post or comment, with the sheets that it opens. Null when it has no action. */
export function ContentMenu({ kind, text, target, actions, deletion }: Props): ReactElement | null {
  const { t } = useTranslation();
  const name = useFormatters().formatUserName(text.author);
  const { userId, isOperator } = useSession();
  const [openSheet, setOpenSheet] = useState<SheetName | 'menu' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const isAuthor = text.authorId === userId;
  const sheetNames: SheetName[] = [];
  if (!isAuthor && target) sheetNames.push('report');
  if (!isAuthor && text.authorId) sheetNames.push('block');
  if (isAuthor || (isOperator && target)) sheetNames.push('delete');
  const sheetActions = sheetNames.map((sheetName) => ({
    label: t(`board.actions.${sheetName}`),
    icon: SHEET_ICONS[sheetName],
    isDestructive: sheetName === 'delete',
    onPress: () => setOpenSheet(sheetName),
  }));
  const menuActions = [...actions, ...sheetActions];
  if (menuActions.length === 0) return null;

  return (
    <>
      <IconButton
        {...BUTTON_PROPS[kind]}
        icon="ellipsis-horizontal"
        label={t(`board.${kind}.menu`, { name })}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={t(`board.${kind}.${isAuthor ? 'ownMenuTitle' : 'menuTitle'}`, { name })}
          actions={menuActions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && target && <ReportSheet target={target} onClose={closeSheet} />}
      {openSheet === 'block' && text.authorId !== null && (
        <BlockSheet userId={text.authorId} name={name} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t(`board.${kind}.deleteTitle`)}
          message={t(`board.${kind}.deleteMessage`)}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
