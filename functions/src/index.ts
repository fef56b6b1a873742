import { createConfiguredPushSender } from './alert/configured-push-sender';
import { createFunctions } from './create-functions';

export = createFunctions({ pushSender: createConfiguredPushSender(process.env) });
