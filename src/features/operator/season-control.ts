import type { Control } from 'react-hook-form';

import type { SeasonFormValues, SeasonSettings } from '@domain/season/form-schemas';

export type SeasonControl = Control<SeasonFormValues, unknown, SeasonSettings>;
