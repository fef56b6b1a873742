import { z } from 'zod';

import { POSITIONS } from '../account/types';
import { LIMITS } from '../limits';
import { buildOptionalIntegerTextSchema, buildTextSchema, jerseySchema } from '../schemas';

export const teamNamesSchema = z.object({
  name: buildTextSchema(LIMITS.team.nameLength),
  shortName: buildTextSchema(LIMITS.team.shortNameMaxLength, LIMITS.team.shortNameMinLength),
});

export const joinMessageSchema = buildTextSchema(LIMITS.team.joinMessageLength, 0);

export const rosterPositionSchema = z.enum(POSITIONS).nullable();

export const jerseyFormSchema = z.object({ jersey: buildOptionalIntegerTextSchema(jerseySchema) });

export const joinRequestFormSchema = jerseyFormSchema.extend({ message: joinMessageSchema });

export const memberFormSchema = jerseyFormSchema.extend({ position: rosterPositionSchema });
