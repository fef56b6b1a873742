import { z } from 'zod';

import { EMULATOR_PROJECT_ID, getEmulatorUrl } from './settings';

const oobCodesSchema = z.object({ oobCodes: z.array(z.object({ email: z.string(), oobLink: z.string() })) });

/** The path and query of the latest link that the Auth emulator would have mailed to `email`. */
export async function fetchResetLinkPath(email: string): Promise<string> {
  const response = await fetch(
    `${getEmulatorUrl('auth')}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = oobCodesSchema.parse(await response.json());
  const link = oobCodes.findLast((code) => code.email === email)?.oobLink;
  if (!link) throw new Error(`The Auth emulator has no action link for ${email}.`);
  const { pathname, search } = new URL(link);
  return pathname + search;
}
