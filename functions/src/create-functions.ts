import * as accountFunctions from './account';
import { createAlertRequestTrigger, registerDeviceToken } from './alert';
import type { PushSender } from './alert/push-sender';
import * as boardFunctions from './board';
import * as inquiryFunctions from './inquiry';
import * as mediaFunctions from './media';
import * as playoffFunctions from './playoff';
import * as resultFunctions from './result';
import * as scheduleFunctions from './schedule';
import * as searchFunctions from './search';
import * as seasonFunctions from './season';
import * as teamFunctions from './team';

type Dependencies = { pushSender: PushSender };

/** Returns every Cloud Function by its deployed name. */
export function createFunctions({ pushSender }: Dependencies): Record<string, unknown> {
  return {
    deliverAlerts: createAlertRequestTrigger(pushSender),
    registerDeviceToken,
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
