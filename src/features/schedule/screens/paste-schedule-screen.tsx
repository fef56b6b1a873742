import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, Field, FormContent, Input } from '@/components/ui';
import { getReasonText } from '@/lib/errors';
import { showErrorToast } from '@/lib/toast';
import type { ErrorDetails } from '@domain/errors';
import { parseSchedule } from '@domain/schedule/parse-schedule';
import { readTable } from '@domain/schedule/read-table';

import { PasteExample } from '../components/paste-example';
import { SchedulingScreen } from '../components/scheduling-screen';
import type { SeasonWithTeams } from '../hooks';

const MIN_INPUT_HEIGHT = 150;

function PasteForm({ season, teams }: SeasonWithTeams): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  const [error, setError] = useState<ErrorDetails>();

  // Text over the limit is refused as it arrives, because a native input stalls on it.
  function changeText(nextText: string): void {
    const table = readTable(nextText);
    const isOverLimit = 'reason' in table && table.reason === 'paste_limit_exceeded';
    setError(isOverLimit ? table : undefined);
    if (!isOverLimit) setText(nextText);
  }

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await getStringAsync();
    if (clipboardText === '') setError({ reason: 'clipboard_empty' });
    else changeText(clipboardText);
  }

  function openPreview(): void {
    const table = parseSchedule(text, season, teams);
    if ('reason' in table) setError(table);
    else navigation.navigate('SchedulePreview', { seasonId: season.id, ...table });
  }

  return (
    <FormContent footer={<Button label={t('schedule.preview.title')} onPress={openPreview} />}>
      <PasteExample season={season} teams={teams} />
      <Field label={t('schedule.paste.label')} errorText={error && getReasonText(error)}>
        <Input
          multiline
          aria-label={t('schedule.paste.label')}
          placeholder={t('schedule.paste.placeholder')}
          value={text}
          onChangeText={changeText}
          hasError={error !== undefined}
          autoCapitalize="none"
          autoCorrect={false}
          minHeight={MIN_INPUT_HEIGHT}
          style={{ fontSize: 13 }}
        />
      </Field>
      {text === '' && (
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('schedule.paste.fromClipboard')}
          onPress={() => pasteClipboard().catch(showErrorToast)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={text !== '' && isFocused} />
    </FormContent>
  );
}

export function PasteScheduleScreen({ route }: StaticScreenProps<{ seasonId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <SchedulingScreen title={t('schedule.paste.title')} seasonId={route.params.seasonId}>
      {(data) => <PasteForm {...data} />}
    </SchedulingScreen>
  );
}
