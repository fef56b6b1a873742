import { FUNCTIONS_REGION } from '@domain/callable';

/** `maxInstances` caps the cost, and its default can exceed a new project's Cloud Run quota. */
export const FUNCTION_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 };

/** A failed run is retried, so every trigger must be idempotent. */
export const TRIGGER_OPTIONS = { ...FUNCTION_OPTIONS, retry: true };
