import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CheckMark, Field, type FormFieldProps, IconButton, Text, Touchable } from '@/components/ui';
import { type LegalDocument, LegalSheet } from '@/features/legal';
import { playSelectionHaptic } from '@/lib/haptics';
import { getFieldErrorText } from '@/lib/use-schema-form';
import { CONSENT_ITEMS, type ConsentItem, isConsentComplete } from '@domain/account/consent';

type CheckboxProps = { label: string; isChecked: boolean; isProminent?: boolean; onToggle(): void };

function ConsentCheckbox({ label, isChecked, isProminent = false, onToggle }: CheckboxProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      className="min-h-touch flex-1 flex-row items-center gap-3 py-1 pl-4"
    >
      <CheckMark isChecked={isChecked} />
      <Text variant={isProminent ? 'bodyStrong' : 'detail'} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}

type Props<Values extends FieldValues, Output> = Pick<FormFieldProps<Values, Output>, 'control' | 'name'>;

/** The field's value is the list of accepted ConsentItems. */
export function ConsentField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  const acceptedItems: ConsentItem[] = field.value;
  const isComplete = isConsentComplete(acceptedItems);

  function toggleItem(item: ConsentItem): void {
    const otherItems = acceptedItems.filter((acceptedItem) => acceptedItem !== item);
    field.onChange(acceptedItems.includes(item) ? otherItems : [...otherItems, item]);
  }

  return (
    <View className="gap-1.5">
      {/* The error goes above the card, whose end is below the screen on a small phone. */}
      <Field label={t('account.consent.label')} errorText={getFieldErrorText(fieldState.error)}>
        {null}
      </Field>
      <Card className="pb-1">
        <View
          className={`mb-1 flex-row border-b border-border py-1 ${fieldState.invalid ? 'bg-dangerTint' : 'bg-fillSubtle'}`}
        >
          <ConsentCheckbox
            isProminent
            label={t('account.consent.all')}
            isChecked={isComplete}
            onToggle={() => field.onChange(isComplete ? [] : [...CONSENT_ITEMS])}
          />
        </View>
        {CONSENT_ITEMS.map((item) => (
          <View key={item} className="flex-row items-center pr-1">
            <ConsentCheckbox
              label={t(`account.consent.items.${item}`)}
              isChecked={acceptedItems.includes(item)}
              onToggle={() => toggleItem(item)}
            />
            {item !== 'age' && (
              <IconButton
                icon="chevron-forward"
                variant="plain"
                color="tertiary"
                label={t('account.consent.read', { title: t(`legal.${item}.title`) })}
                onPress={() => setOpenDocument(item)}
              />
            )}
          </View>
        ))}
      </Card>
      {openDocument && <LegalSheet document={openDocument} onClose={() => setOpenDocument(null)} />}
    </View>
  );
}
