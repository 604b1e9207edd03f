export const GALLERY_RECORDS = [];
