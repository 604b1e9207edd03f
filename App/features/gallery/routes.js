export const GALLERY_TAB = null;

export const GALLERY_SCREENS = [];
