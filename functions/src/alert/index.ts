export { createAlertRequestTrigger } from './alert-request-trigger';
export { registerDeviceToken } from './register-device-token';
