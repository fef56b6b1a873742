import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet, Text } from '@/components/ui';
import type { LanguagePreference } from '@/i18n/language-preference';
import { useDisclosure } from '@/lib/use-disclosure';
import { LANGUAGES } from '@domain/account/types';

import { useLanguagePreference, useSaveLanguagePreference } from '../hooks';

const PREFERENCES: LanguagePreference[] = ['device', ...LANGUAGES];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const currentPreference = useLanguagePreference() ?? 'device';
  const savePreference = useSaveLanguagePreference();
  const title = t('settings.language.title');
  const valueText = t(`settings.language.options.${currentPreference}`);

  return (
    <>
      <ListRow
        icon="language-outline"
        title={title}
        accessibilityLabel={`${title}, ${valueText}`}
        trailing={
          <Text variant="detail" color="tertiary">
            {valueText}
          </Text>
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          message={t('settings.language.message')}
          options={PREFERENCES.map((value) => ({ value, label: t(`settings.language.options.${value}`) }))}
          value={currentPreference}
          onChange={savePreference.mutate}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
