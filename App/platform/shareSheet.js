import Share from 'react-native-share';

/** `shareImage` takes a JPEG from `viewCapture`, and resolves when the user shares or dismisses the sheet. */
export const shareSheet = {
  shareImage: uri => Share.open({ url: uri, type: 'image/jpeg', failOnCancel: false }),
};
