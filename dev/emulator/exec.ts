import { runWithEmulators } from './run-with-emulators';

// A test run is too short for the JVM's optimizing compiler and parallel collector to repay their processor time.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

runWithEmulators(process.argv.slice(2)).then(process.exit);
