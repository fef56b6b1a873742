import { runWithEmulators } from './run-with-emulators';

runWithEmulators(process.argv.slice(2)).then(process.exit);
