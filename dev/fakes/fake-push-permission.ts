/** The AsyncStorage key of the fake PushGateway's permission. Store `denied` under it to simulate a refusal. */
export const FAKE_PUSH_PERMISSION_KEY = 'fake-push-permission';
