import { createFunctions } from './create-functions';

export = createFunctions();
