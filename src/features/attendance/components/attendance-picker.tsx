import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { playSelectionHaptic } from '@/lib/haptics';
import { isCurrentAttendance } from '@domain/attendance/attendance';
import { ATTENDANCE_ANSWERS, type AttendanceAnswer } from '@domain/attendance/types';
import type { Game } from '@domain/game/types';
import type { Membership } from '@domain/team/types';

import { useOwnAttendance, useSaveAttendance } from '../hooks';

type Props = { game: Game; membership: Membership };

/** The member's own answer: going, maybe or not going. */
export function AttendancePicker({ game, membership }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: attendance } = useOwnAttendance(game, membership);
  const saveAttendance = useSaveAttendance(game, membership);
  const storedAnswer = attendance && isCurrentAttendance(attendance, game) ? attendance.answer : null;
  const selectedAnswer = saveAttendance.isPending ? saveAttendance.variables : storedAnswer;

  function selectAnswer(answer: AttendanceAnswer): void {
    playSelectionHaptic();
    saveAttendance.mutate(answer);
  }

  return (
    <View className="gap-2">
      {attendance && selectedAnswer === null && (
        <Text variant="captionStrong" color="accent" className="text-center">
          {t('attendance.gameMoved')}
        </Text>
      )}
      <View role="radiogroup" aria-label={t('attendance.title')} className="flex-row gap-2">
        {ATTENDANCE_ANSWERS.map((answer) => {
          const isSelected = answer === selectedAnswer;
          const label = t(`attendance.answers.${answer}`);
          return (
            <Touchable
              key={answer}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => selectAnswer(answer)}
              className={`min-h-touch flex-1 flex-row items-center justify-center gap-1 rounded-control px-1 ${isSelected ? 'bg-accent' : 'bg-fill'}`}
            >
              {isSelected && <Icon name="checkmark" size={15} color="inverse" />}
              <Text variant="label" color={isSelected ? 'inverse' : 'primary'} className="shrink text-center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
