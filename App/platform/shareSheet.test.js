import Share from 'react-native-share';
import { shareSheet } from './shareSheet.js';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a JPEG, and does not treat a dismissal as an error', () => {
  shareSheet.shareImage('file:///caches/poster.jpg');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/poster.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});
