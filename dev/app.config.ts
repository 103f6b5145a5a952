import 'tsx/cjs';
import { createAppConfig } from '../config/create-app-config';

export default {
  ...createAppConfig('..', { isDevelopment: true }),
  web: { favicon: '../assets/icon.png' },
};
