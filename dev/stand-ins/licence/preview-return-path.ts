/** A file of `dev/public/`: any other path would start a second copy of the app in the popup. */
export const PREVIEW_RETURN_PATH = '/sign-in-return.html';
