import { StackActions } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/features/auth';
import { showActionToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import type { PushMessage, PushPayload } from '@domain/alert/push-message';

import { useDeviceRegistration } from '../push-hooks';
import { useOpenAlert } from '../use-open-alert';

type Props = {
  /** The signed-in navigator. Its effects run first, so it is ready for a cold-start tap. */
  children: ReactNode;
};

/** Registers the device, shows foreground pushes and opens tapped ones. Another account's pushes are ignored. */
export function PushProvider({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { pushGateway } = useServices();
  // `navigate` would replace an open screen of the target's kind, and discard the text typed in it.
  const openAlert = useOpenAlert(StackActions.push);
  useDeviceRegistration();

  function openPush(payload: PushPayload): void {
    if (payload.userId === userId) openAlert(payload, payload.alertId);
  }

  const handleOpen = useEffectEvent(openPush);
  const handleReceive = useEffectEvent(({ title, body, payload }: PushMessage) => {
    if (payload.userId !== userId) return;
    showActionToast(`${title}\n${body}`, { label: t('alert.view'), onPress: () => openPush(payload) });
  });

  useEffect(() => pushGateway.onOpen((payload) => handleOpen(payload)), [pushGateway]);
  useEffect(() => pushGateway.onReceive((message) => handleReceive(message)), [pushGateway]);

  return children;
}
