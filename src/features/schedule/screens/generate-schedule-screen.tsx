import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DateTimeField,
  DiscardGuard,
  FormContent,
  SegmentedControl,
  StatRow,
} from '@/components/ui';
import { formatNumber } from '@/i18n/format-number';
import { useSchemaForm } from '@/lib/use-schema-form';
import { scheduleSettingsSchema } from '@domain/schedule/form-schemas';
import { generateSchedule } from '@domain/schedule/generate-schedule';
import { countRoundRobinGames, MEETING_COUNTS } from '@domain/schedule/round-robin';

import { IceTimesField } from '../components/ice-times-field';
import { SchedulingScreen } from '../components/scheduling-screen';
import { buildDefaultSlot } from '../default-slot';
import type { SeasonWithTeams } from '../hooks';

const FORMAT_NAMES = { 1: 'single', 2: 'double' } as const;

function ScheduleSettingsForm({ season, teams }: SeasonWithTeams): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { control, formState, handleSubmit } = useSchemaForm(scheduleSettingsSchema, {
    meetingCount: 1,
    firstDate: buildDefaultSlot(season).date,
    iceTimes: [],
  });
  const { field: meetingCount } = useController({ control, name: 'meetingCount' });
  const openPreview = handleSubmit((settings) =>
    navigation.navigate('SchedulePreview', {
      seasonId: season.id,
      rows: generateSchedule(teams, settings),
      skippedRowNumbers: [],
    }),
  );

  return (
    <FormContent footer={<Button label={t('schedule.preview.title')} onPress={openPreview} />}>
      <Card className="gap-4 p-4">
        <SegmentedControl
          options={MEETING_COUNTS.map((value) => ({
            value,
            label: t(`schedule.generate.formats.${FORMAT_NAMES[value]}`),
          }))}
          value={meetingCount.value}
          onChange={meetingCount.onChange}
        />
        <StatRow
          stats={[
            { label: t('schedule.generate.teams'), value: teams.length },
            { label: t('schedule.generate.gamesPerTeam'), value: (teams.length - 1) * meetingCount.value },
            {
              label: t('schedule.generate.games'),
              value: formatNumber(countRoundRobinGames(teams.length, meetingCount.value)),
              color: 'accent',
            },
          ]}
        />
      </Card>
      <DateTimeField
        control={control}
        name="firstDate"
        mode="date"
        label={t('schedule.generate.firstDate')}
      />
      <IceTimesField control={control} seasonId={season.id} />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && isFocused} />
    </FormContent>
  );
}

export function GenerateScheduleScreen({ route }: StaticScreenProps<{ seasonId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <SchedulingScreen title={t('schedule.generate.title')} seasonId={route.params.seasonId}>
      {(data) => <ScheduleSettingsForm {...data} />}
    </SchedulingScreen>
  );
}
