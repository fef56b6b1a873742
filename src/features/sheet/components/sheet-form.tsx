import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, IconButton, Screen, ScrollContent, Tabs } from '@/components/ui';
import { DiscardDraftSheet, getDraftId, UnsavedDraftBanner } from '@/features/draft';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import { useDisclosure } from '@/lib/use-disclosure';

import { EditorNotices } from './editor-notices';
import { EndingSection } from './ending-section';
import { EventSection } from './event-section';
import { GoalieSection } from './goalie-section';
import { LineupList } from './lineup-list';
import { PhotoSection } from './photo-section';
import { Scoreboard } from './scoreboard';
import { SummarySheet } from './summary-sheet';
import { useEditor } from '../editor-context';
import { getEditorMode } from '../editor-mode';

const TABS = ['record', 'lineup'] as const;

export function SheetForm(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { game, draft, isDraftStored } = useEditor();
  const [tab, setTab] = useState<(typeof TABS)[number]>('record');
  const summarySheet = useDisclosure();
  const discardSheet = useDisclosure();
  const draftId = getDraftId(draft);

  return (
    <Screen
      title={t(`sheet.titles.${getEditorMode(draft, game)}`)}
      subtitle={joinDetails(formatTime(game.startsAt, 'dayAndTime'), game.rink)}
      action={
        isDraftStored && (
          <IconButton icon="trash-outline" label={t('draft.discard.open')} onPress={discardSheet.open} />
        )
      }
      headerContent={
        <>
          <View className="px-gutter">
            <Scoreboard game={game} content={draft.content} />
          </View>
          <Tabs
            options={TABS.map((value) => ({ value, label: t(`sheet.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      {tab === 'lineup' ? (
        <LineupList />
      ) : (
        <ScrollContent>
          <EditorNotices />
          <PhotoSection />
          <EventSection type="goal" />
          <EventSection type="penalty" />
          <GoalieSection />
          <EndingSection />
        </ScrollContent>
      )}
      <ActionBar>
        <UnsavedDraftBanner draftId={draftId} />
        <Button
          label={t(draft.isOperatorEdit ? 'sheet.checkAndPublish' : 'sheet.checkAndSubmit')}
          onPress={summarySheet.open}
        />
      </ActionBar>
      {summarySheet.isOpen && <SummarySheet onClose={summarySheet.close} />}
      {discardSheet.isOpen && (
        <DiscardDraftSheet draftId={draftId} onDiscarded={navigation.goBack} onClose={discardSheet.close} />
      )}
    </Screen>
  );
}
