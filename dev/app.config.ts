import 'tsx/cjs';
import { createAppConfig } from '../config/create-app-config';

export default { ...createAppConfig('..'), web: { favicon: '../assets/icon.png' } };
