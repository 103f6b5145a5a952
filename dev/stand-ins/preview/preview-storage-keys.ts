export const PREVIEW_STORAGE_KEYS = {
  fontScale: 'fontScale',
  isKeychainUnavailable: 'isKeychainUnavailable',
  permissionPrefix: 'permission:',
};
