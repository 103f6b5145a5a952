import 'tsx/cjs';
import { readBuildSettings } from './config/build-settings';
import { createAppConfig } from './config/create-app-config';

export default createAppConfig('.', readBuildSettings(process.env));
