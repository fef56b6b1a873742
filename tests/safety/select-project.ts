// These tests run handlers in their own process and insert hundreds of leagues. In a project of their own, the
// inserts start no trigger.
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: 'demo-bingpan-safety' });
