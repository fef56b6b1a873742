import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from './button';
import type { IconName } from './icon';
import { RinkDrawing } from './rink-drawing';
import { Text } from './text';

// In a shorter window, a smaller drawing keeps the action in view.
const COMPACT_WINDOW_HEIGHT = 700;

type Props = { icon: IconName; title: string; message: string; action?: { label: string; onPress(): void } };

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View className="items-center gap-5 px-gutter py-9">
      <RinkDrawing width={isCompact ? 144 : 204} icon={icon} />
      <View className="max-w-80 gap-1.5">
        <Text role="heading" variant="header" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} className="min-w-40" />}
    </View>
  );
}
