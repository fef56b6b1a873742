import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import type { Game } from '@domain/game/types';
import { buildTeamCalendar } from '@domain/team/team-calendar';
import type { TeamSummary } from '@domain/team/types';

type Invitation = { link: string; copyLink(): void; shareLink(): void };

export function useInvitation(team: TeamSummary): Invitation {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const link = createURL(`invite/${team.id}`);
  const { mutate: copyLink } = useMutation({
    mutationFn: () => setStringAsync(link),
    onSuccess: () => showSuccessToast(t('team.invitation.copied')),
  });
  const { mutate: shareLink } = useMutation({
    mutationFn: () => shareSheet.shareText(t('team.invitation.shareText', { name: team.name, link })),
  });
  return { link, copyLink, shareLink };
}

/** The ics library calls `crypto.getRandomValues` for every event, and Hermes has no `crypto` global. */
function installCryptoPolyfill(): void {
  if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
}

export function useExportCalendar(team: TeamSummary): UseMutationResult<void, Error, Game[]> {
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: (games) => {
      installCryptoPolyfill();
      return shareSheet.shareFile({
        fileName: 'bingpan-schedule.ics',
        mimeType: 'text/calendar',
        content: buildTeamCalendar(team.name, games),
      });
    },
  });
}
