export const PREVIEW_STORAGE_KEYS = { fontScale: 'fontScale', permissionPrefix: 'permission:' };
