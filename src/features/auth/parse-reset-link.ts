import { ActionCodeOperation, parseActionCodeURL } from 'firebase/auth';

const ACTION_CODE_PATTERN = /^[\w-]{1,512}$/;

/** Returns the action code of a password reset link, which production nests in `?link=`, and otherwise null. */
export function parseResetLink(url: string): string | null {
  try {
    const link = parseActionCodeURL(url);
    const isResetLink = link?.operation === ActionCodeOperation.PASSWORD_RESET;
    return isResetLink && ACTION_CODE_PATTERN.test(link.code) ? link.code : null;
  } catch {
    // parseActionCodeURL throws on malformed percent-encoding.
    return null;
  }
}
