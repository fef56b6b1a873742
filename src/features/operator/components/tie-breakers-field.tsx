import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { TIE_BREAKERS, type TieBreaker } from '@domain/season/types';

import type { SeasonControl } from '../season-control';

export function TieBreakersField({ control }: { control: SeasonControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'rules.tieBreakers' });
  const unusedTieBreakers = TIE_BREAKERS.filter((tieBreaker) => !field.value.includes(tieBreaker));

  function renderUsedRow(tieBreaker: TieBreaker, index: number): ReactElement {
    const name = t(`league.tieBreakers.${tieBreaker}`);
    const others = field.value.filter((other) => other !== tieBreaker);
    return (
      <ListRow
        key={tieBreaker}
        title={name}
        leading={
          <Text variant="numeralMedium" color="accent" className="w-5 text-center">
            {index + 1}
          </Text>
        }
        trailing={
          <View className="-my-1 -mr-2.5 flex-row">
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                variant="plain"
                color="secondary"
                label={t('operator.rules.moveUp', { name })}
                onPress={() =>
                  field.onChange([...others.slice(0, index - 1), tieBreaker, ...others.slice(index - 1)])
                }
              />
            )}
            <IconButton
              icon="close"
              variant="plain"
              color="tertiary"
              label={t('operator.remove', { name })}
              onPress={() => field.onChange(others)}
            />
          </View>
        }
      />
    );
  }

  function renderUnusedRow(tieBreaker: TieBreaker): ReactElement {
    const name = t(`league.tieBreakers.${tieBreaker}`);
    return (
      <ListRow
        key={tieBreaker}
        icon="add-circle-outline"
        title={name}
        accessibilityLabel={t('operator.rules.add', { name })}
        trailing={
          <Text variant="caption" color="tertiary">
            {t('operator.rules.unused')}
          </Text>
        }
        hasChevron={false}
        onPress={() => field.onChange([...field.value, tieBreaker])}
      />
    );
  }

  return (
    <Section title={t('league.rules.tieBreakers')} caption={t('operator.rules.tieBreakerOrder')}>
      <RowGroup>
        {field.value.map(renderUsedRow)}
        {unusedTieBreakers.map(renderUnusedRow)}
      </RowGroup>
    </Section>
  );
}
