import { i18n } from '@/i18n';
import { isListedInfraction } from '@domain/sheet/infractions';

/** The name of a listed infraction, or the text that staff typed. */
export function formatInfraction(infraction: string): string {
  return isListedInfraction(infraction) ? i18n.t(`game.infractions.${infraction}`) : infraction;
}
