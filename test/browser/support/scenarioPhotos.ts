import { createPhoto, createPhotos } from './appActions';

export const CAFE_RECEIPT = createPhoto(
  'cafe',
  1,
  [
    'HARBOUR CAFE',
    '12 Quay Street',
    '(202) 555-0142',
    'example.com/menu',
    'Flat white 4.20',
    'Toast 6.50',
    'TOTAL 10.70',
  ],
  { coordinates: { latitude: 43.46745, longitude: -11.88513 }, albumTitles: ['Trip'] },
);

export const UNREADABLE_PHOTO = createPhoto('unreadable', 5, [], {
  recognitionError: 'unreadable',
});

/** `total` has four matches over three years, and one close match. */
export const MIXED_PHOTOS = [
  CAFE_RECEIPT,
  createPhoto('parking', 2, ['PARKING', 'Total 2 hours']),
  createPhoto('landscape', 3),
  createPhoto('hardware', 50, ['NORTH HARDWARE', 'Total 30.90']),
  createPhoto('garden', 60, ['Garden centre', 'Subtotal 48']),
  createPhoto('router', 70, ['Wi-Fi Guest', 'Password: maple-4821']),
  createPhoto('slide', 400, ['Q3 review', 'Total users']),
];

/** Its scan outlasts any test. */
export const SLOW_SCAN_SCENARIO = {
  photos: createPhotos(2000, (index) => [`Ticket ${index}`]),
  recognitionDelayMs: 100,
};
