import type { IconName, Tone } from '@/components/ui';
import type { AlertType } from '@domain/alert/types';

export const APPEARANCE_BY_TYPE: Record<AlertType, { icon: IconName; tone: Tone }> = {
  new_game: { icon: 'calendar', tone: 'info' },
  game_changed: { icon: 'time', tone: 'danger' },
  game_result: { icon: 'trophy', tone: 'accent' },
  join_request: { icon: 'person-add', tone: 'success' },
  join_decision: { icon: 'shield', tone: 'success' },
  role_change: { icon: 'ribbon', tone: 'success' },
  sheet_returned: { icon: 'arrow-undo', tone: 'danger' },
  sheet_submitted: { icon: 'document-text', tone: 'accent' },
  new_comment: { icon: 'chatbubble', tone: 'info' },
  inquiry_reply: { icon: 'mail', tone: 'info' },
};
