import './disable-metadata-detection';

import { createFunctions } from '@functions/create-functions';

import { fakePushSender } from '../fakes/fake-push-sender';

export = createFunctions({ pushSender: fakePushSender });
