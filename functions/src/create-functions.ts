import * as accountFunctions from './account';
import * as boardFunctions from './board';
import * as inquiryFunctions from './inquiry';
import * as mediaFunctions from './media';
import * as playoffFunctions from './playoff';
import * as resultFunctions from './result';
import * as scheduleFunctions from './schedule';
import * as searchFunctions from './search';
import * as seasonFunctions from './season';
import * as teamFunctions from './team';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(): Record<string, unknown> {
  return {
    ...accountFunctions,
    ...boardFunctions,
    ...inquiryFunctions,
    ...mediaFunctions,
    ...playoffFunctions,
    ...resultFunctions,
    ...scheduleFunctions,
    ...searchFunctions,
    ...seasonFunctions,
    ...teamFunctions,
  };
}
