import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  BottomSheet,
  Button,
  Chip,
  Field,
  Icon,
  Input,
  SegmentedControl,
  Text,
  Touchable,
} from '@/components/ui';
import type { EventEntry } from '@/features/draft';
import { formatInfraction } from '@/features/game';
import { useDisclosure } from '@/lib/use-disclosure';
import { type Infraction, INFRACTIONS, isListedInfraction } from '@domain/sheet/infractions';
import { PENALTY_MINUTES } from '@domain/sheet/types';

import type { UpdateEntry } from '../event-entry';

type Props = Pick<EventEntry, 'infraction' | 'minutes'> & { updateEntry: UpdateEntry };

function PenaltySheet({
  infraction,
  minutes,
  updateEntry,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [initialText, setInitialText] = useState(isListedInfraction(infraction) ? '' : infraction);
  const [isOtherSelected, setIsOtherSelected] = useState(initialText !== '');
  // The list gives way to the text input, which would otherwise not fit above the keyboard.
  const listedInfractions = isOtherSelected ? [] : INFRACTIONS;

  function changeEntry(changes: Partial<EventEntry>): void {
    updateEntry((entry) => ({ ...entry, ...changes }));
  }

  function selectInfraction(value: Infraction): void {
    changeEntry({ infraction: value });
    onClose();
  }

  function toggleOther(): void {
    changeEntry({ infraction: '' });
    setInitialText('');
    setIsOtherSelected(!isOtherSelected);
  }

  return (
    <BottomSheet title={t('sheet.infraction.title')} onClose={onClose}>
      <Field label={t('sheet.infraction.minutes')}>
        <SegmentedControl
          options={PENALTY_MINUTES.map((value) => ({
            value,
            label: t('game.penaltyMinutes', { minutes: value }),
          }))}
          value={minutes}
          onChange={(value) => changeEntry({ minutes: value })}
        />
      </Field>
      <Field label={t('sheet.infraction.name')}>
        <View role="radiogroup" className="flex-row flex-wrap gap-x-1.5">
          {listedInfractions.map((value) => (
            <Chip
              key={value}
              label={formatInfraction(value)}
              isSelected={value === infraction}
              onPress={() => selectInfraction(value)}
            />
          ))}
          <Chip label={t('sheet.infraction.other')} isSelected={isOtherSelected} onPress={toggleOther} />
        </View>
      </Field>
      {/* Uncontrolled: a value that arrives late through the sheet's portal would break Hangul composition. */}
      {isOtherSelected && (
        <Input
          autoFocus
          aria-label={t('sheet.infraction.otherName')}
          placeholder={t('sheet.infraction.otherName')}
          defaultValue={initialText}
          returnKeyType="done"
          onChangeText={(text) => changeEntry({ infraction: text })}
          onSubmitEditing={onClose}
        />
      )}
      <Button label={t('common.confirm')} onPress={onClose} />
    </BottomSheet>
  );
}

/** The penalty's infraction and minutes, chosen in a bottom sheet. */
export const PenaltyPicker = memo(function PenaltyPicker(props: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hasInfraction = props.infraction !== '';
  const infractionText = hasInfraction ? formatInfraction(props.infraction) : t('sheet.infraction.choose');
  const minutesText = t('game.penaltyMinutes', { minutes: props.minutes });

  return (
    <>
      <Touchable
        label={`${infractionText}, ${minutesText}`}
        onPress={sheet.open}
        className="min-h-touch flex-row items-center gap-2 rounded-control border border-border bg-fillSubtle px-4"
      >
        <Text
          variant="bodyStrong"
          color={hasInfraction ? 'primary' : 'tertiary'}
          numberOfLines={1}
          className="flex-1"
        >
          {infractionText}
        </Text>
        <Badge tone="danger" label={minutesText} />
        <Icon name="chevron-down" size={16} color="tertiary" />
      </Touchable>
      {sheet.isOpen && <PenaltySheet {...props} onClose={sheet.close} />}
    </>
  );
});
