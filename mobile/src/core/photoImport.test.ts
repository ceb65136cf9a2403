import { getPhotoResize, parseExifDate } from './photoImport';

describe('getPhotoResize', () => {
  it.each([
    [4032, 3024, { width: 1600 }],
    [3024, 4032, { height: 1600 }],
    [600, 800, { height: 800 }],
  ])('limits the long edge of %d × %d without enlarging it', (width, height, expectedResize) => {
    expect(getPhotoResize({ width, height })).toEqual(expectedResize);
  });
});

describe('parseExifDate', () => {
  it('returns the capture date', () => {
    expect(parseExifDate('2026:08:06 23:41:07')).toBe('2026-08-06');
  });

  it.each([undefined, '', '0000:00:00 00:00:00', '2026:02:30 10:00:00'])(
    'returns null for %p',
    (exifValue) => {
      expect(parseExifDate(exifValue)).toBeNull();
    },
  );
});
