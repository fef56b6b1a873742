import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ToastAction } from '@/lib/toast';
import { COLORS, MOTION_DURATION_MS } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { type ContentColor, Text } from './text';
import { Touchable } from './touchable';

// Below the title bar, so that a toast never covers the back button.
const TOP_OFFSET = 64;

type Props = { icon: IconName; color: ContentColor; message?: string; detail?: string; action?: ToastAction };

function ToastCard({ icon, color, message, detail, action }: Props): ReactElement {
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View
      className="mx-gutter min-h-12 flex-row items-center gap-2.5 self-stretch rounded-control border border-textTertiary bg-surfaceRaised px-4"
      style={{ boxShadow: `0 8px 24px ${COLORS.scrim}` }}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-0.5 py-3">
        <Text variant="label" numberOfLines={5}>
          {message}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" color="secondary" numberOfLines={4}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={runAction}
          className="min-h-touch min-w-touch items-end justify-center"
        >
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1, text2 }) =>
    isVisible && <ToastCard icon="checkmark-circle" color="success" message={text1} detail={text2} />,
  error: ({ isVisible, text1, text2 }) =>
    isVisible && <ToastCard icon="alert-circle" color="danger" message={text1} detail={text2} />,
  action: ({ isVisible, text1, text2, props }) =>
    isVisible && (
      <ToastCard
        icon="information-circle"
        color="info"
        message={text1}
        detail={text2}
        action={props.action}
      />
    ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration }}
      topOffset={insets.top + TOP_OFFSET}
    />
  );
}
