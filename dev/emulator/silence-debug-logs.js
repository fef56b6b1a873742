// firebase-functions logs every callable request at debug severity, and the emulator prints each line. It
// captures console.debug before the functions' entry loads, so this file is preloaded.
if (process.env.FUNCTIONS_EMULATOR) console.debug = () => undefined;
