import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorText } from './errors';
import { playSuccessHaptic } from './haptics';

export type ToastAction = { label: string; onPress(): void };

const VISIBLE_DURATION_MS = { success: 2500, error: 5000, action: 6000 };

function showToast(type: keyof typeof VISIBLE_DURATION_MS, message: string, action?: ToastAction): void {
  const [text1, ...detailLines] = message.split('\n');
  Toast.show({
    type,
    text1,
    text2: detailLines.join('\n'),
    props: { action },
    visibilityTime: VISIBLE_DURATION_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  showToast('success', message);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorText(error));
}

export function showActionToast(message: string, action: ToastAction): void {
  showToast('action', message, action);
}
