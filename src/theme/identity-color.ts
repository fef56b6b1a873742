import { IDENTITY_COLORS } from './tokens';

/** A stable colour for a team or user id. */
export function getIdentityColor(id: string): string {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_COLORS[checksum % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}
