import { z } from 'zod';

import { LIMITS } from '../limits';
import { buildTextSchema } from '../schemas';

export const teamNamesSchema = z.object({
  name: buildTextSchema(LIMITS.team.nameLength),
  shortName: buildTextSchema(LIMITS.team.shortNameMaxLength, LIMITS.team.shortNameMinLength),
});

export const joinMessageSchema = buildTextSchema(LIMITS.team.joinMessageLength, 0);
