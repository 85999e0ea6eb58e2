import type { FakePhoto } from '../fakes/fakePhoto';

/** `ageDays` is the photo's age at the first launch. */
export type SamplePhoto = Pick<FakePhoto, 'albumTitles' | 'coordinates'> & { ageDays: number };

const WASHINGTON = { latitude: 38.87912, longitude: -77.02461 };
const BALTIMORE = { latitude: 39.28579, longitude: -76.61314 };
const PORTLAND = { latitude: 45.52306, longitude: -122.67648 };
const MOUNT_HOOD = { latitude: 45.27153, longitude: -121.73817 };
const CANNON_BEACH = { latitude: 45.88412, longitude: -123.96848 };

/** Keyed by asset id. The image of each is public/samples/<id>.jpg. */
export const SAMPLE_PHOTOS = {
  'cafe-receipt': { ageDays: 0.11, albumTitles: ['Expenses'], coordinates: WASHINGTON },
  'parking-sign': { ageDays: 0.93, coordinates: WASHINGTON },
  'wifi-label': { ageDays: 1.82, albumTitles: ['House'] },
  'concert-ticket': { ageDays: 2.71, coordinates: BALTIMORE },
  'review-slide': { ageDays: 3.96, albumTitles: ['Work'] },
  'coffee-cup': { ageDays: 4.08, coordinates: WASHINGTON },
  'dinner-chat': { ageDays: 4.77 },
  'hardware-receipt': { ageDays: 5.89, albumTitles: ['Expenses', 'House'] },
  'plumbing-invoice': { ageDays: 12.04, albumTitles: ['Expenses', 'House'] },
  'business-card': { ageDays: 16.85, albumTitles: ['Work'] },
  'train-ticket': { ageDays: 21.13, albumTitles: ['Travel'], coordinates: BALTIMORE },
  'grocery-receipt': { ageDays: 26.74, albumTitles: ['Expenses'] },
  'city-skyline': { ageDays: 38.66, coordinates: BALTIMORE },
  'order-screenshot': { ageDays: 44.91 },
  'lunch-menu': { ageDays: 52.97, coordinates: WASHINGTON },
  'bookshop-receipt': { ageDays: 57.83, albumTitles: ['Expenses'] },
  'sticky-note': { ageDays: 71.09, albumTitles: ['House'] },
  whiteboard: { ageDays: 84.88, albumTitles: ['Work'] },
  'parcel-label': { ageDays: 118.02, albumTitles: ['House'] },
  'beach-sunset': { ageDays: 163.64, albumTitles: ['Travel'], coordinates: CANNON_BEACH },
  'trail-sign': { ageDays: 165.95, albumTitles: ['Travel'], coordinates: MOUNT_HOOD },
  'mountain-lake': { ageDays: 166.07, albumTitles: ['Travel'], coordinates: MOUNT_HOOD },
  'boarding-pass': { ageDays: 169.16, albumTitles: ['Travel'], coordinates: PORTLAND },
  'recipe-card': { ageDays: 241.79 },
  'bakery-sign': { ageDays: 305.06, coordinates: WASHINGTON },
  'roadmap-slide': { ageDays: 388.92, albumTitles: ['Work'] },
  'museum-ticket': { ageDays: 452.87, albumTitles: ['Travel'], coordinates: BALTIMORE },
  'bicycle-invoice': { ageDays: 540.81, albumTitles: ['Expenses'] },
  'misty-forest': { ageDays: 633.14, albumTitles: ['Travel'] },
  'garden-receipt': { ageDays: 721.98, albumTitles: ['Expenses', 'House'] },
} satisfies Record<string, SamplePhoto>;

export type SamplePhotoId = keyof typeof SAMPLE_PHOTOS;
