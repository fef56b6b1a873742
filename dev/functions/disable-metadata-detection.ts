// Google's auth library otherwise probes the cloud metadata address from every emulator worker.
process.env.METADATA_SERVER_DETECTION = 'none';
