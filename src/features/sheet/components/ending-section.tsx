import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, Section, SegmentedControl } from '@/components/ui';
import { TeamSwitch } from '@/features/game';
import { DECIDED_IN_VALUES, type DecidedIn } from '@domain/game/types';

import { IssueList } from './issue-list';
import { useEditor } from '../editor-context';

export function EndingSection(): ReactElement {
  const { t } = useTranslation();
  const { game, draft, actions } = useEditor();
  const { content } = draft;

  function selectEnding(decidedIn: DecidedIn): void {
    if (decidedIn !== content.decidedIn)
      actions.editContent(() => ({ decidedIn, shootoutWinnerTeamId: null }));
  }

  return (
    <Section title={t('sheet.ending.title')}>
      <SegmentedControl
        options={DECIDED_IN_VALUES.map((value) => ({ value, label: t(`sheet.ending.${value}`) }))}
        value={content.decidedIn}
        onChange={selectEnding}
      />
      {content.decidedIn === 'so' && (
        <Field label={t('sheet.ending.shootoutWinner')}>
          <TeamSwitch
            game={game}
            teamId={content.shootoutWinnerTeamId}
            onChange={(shootoutWinnerTeamId) => actions.editContent(() => ({ shootoutWinnerTeamId }))}
          />
        </Field>
      )}
      <IssueList list={null} />
    </Section>
  );
}
