// firebase-functions logs every callable request at debug severity, and the emulator prints each line.
console.debug = () => undefined;
