import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { type SeasonFile, seasonFileSchema } from './season-file';

export function readSeasonFile(path: string): SeasonFile {
  const { data, error } = seasonFileSchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (error) throw new Error(`${path} is not a season file:\n${z.prettifyError(error)}`);
  return data;
}
