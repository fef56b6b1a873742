import './disable-metadata-detection';

import { createFunctions } from '@functions/create-functions';

export = createFunctions();
