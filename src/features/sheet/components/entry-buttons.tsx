import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';

import { useEditor } from '../editor-context';
import type { EventEntryForm } from '../use-event-entry';

type Props = { form: EventEntryForm; onFinish(): void; onClose(): void };

export function EntryButtons({ form, onFinish, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { actions } = useEditor();

  function cancelEdit(): void {
    actions.removeEventEntry(form.entry.rowId);
    onClose();
  }

  function saveAndContinue(): void {
    if (form.saveRow()) form.startNextEntry();
  }

  const [secondaryAction, primaryAction] = form.isEditingRow
    ? [
        { label: t('common.cancel'), onPress: cancelEdit },
        { label: t('common.save'), onPress: onFinish },
      ]
    : [
        { label: t('common.done'), onPress: onFinish },
        { label: t(`sheet.${form.entry.type}.saveAndNext`), onPress: saveAndContinue },
      ];

  return (
    <View className="flex-row gap-2 pt-0.5">
      <Button {...secondaryAction} variant="secondary" className="min-w-[30%]" />
      <Button {...primaryAction} className="flex-1" />
    </View>
  );
}
