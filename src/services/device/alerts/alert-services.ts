import { devicePushChannel, type PushChannel } from './push-channel';

export interface AlertServices {
  pushChannel: PushChannel;
}

export function createDeviceAlertServices(): AlertServices {
  return { pushChannel: devicePushChannel };
}
