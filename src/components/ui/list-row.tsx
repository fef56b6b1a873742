import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { COLORS } from '@/theme/tokens';

import { CheckMark } from './check-mark';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
};

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
}: ContentProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'secondary'} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'primary'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="tertiary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

function buildRowLabel({ title, subtitle }: ContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

type ListRowProps = ContentProps & { onPress?(): void; hasChevron?: boolean; accessibilityLabel?: string };

export function ListRow({
  onPress,
  hasChevron = true,
  accessibilityLabel,
  trailing,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) return <RowContent {...content} trailing={trailing} />;
  return (
    <Touchable label={accessibilityLabel ?? buildRowLabel(content)} onPress={() => onPress()}>
      <RowContent
        {...content}
        trailing={
          <>
            {trailing}
            {hasChevron && <Icon name="chevron-forward" size={16} color="tertiary" />}
          </>
        }
      />
    </Touchable>
  );
}

type ToggleRowProps = Omit<ContentProps, 'trailing'> & { value: boolean; onChange(value: boolean): void };

export function SwitchRow({ value, onChange, ...content }: ToggleRowProps): ReactElement {
  const toggle = (
    <Switch
      aria-label={content.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: COLORS.surfaceRaised, true: COLORS.accent }}
      thumbColor={COLORS.textPrimary}
      ios_backgroundColor={COLORS.surfaceRaised}
    />
  );
  return <RowContent {...content} trailing={toggle} />;
}

export function CheckRow({
  value,
  onChange,
  role = 'checkbox',
  ...content
}: ToggleRowProps & { role?: 'checkbox' | 'radio' }): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Touchable role={role} label={buildRowLabel(content)} aria-checked={value} onPress={handlePress}>
      <RowContent {...content} trailing={<CheckMark isChecked={value} />} />
    </Touchable>
  );
}
