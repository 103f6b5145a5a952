import { devicePushChannel, type PushChannel } from './push-channel';

export interface AlertServices {
  /** Without a channel, the phone is treated as unable to receive pushes. */
  pushChannel?: PushChannel;
}

export function createDeviceAlertServices(): AlertServices {
  return { pushChannel: devicePushChannel };
}
