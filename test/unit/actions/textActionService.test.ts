import { beforeEach, describe, expect, test } from 'vitest';

import { createTextActionService } from '@/services/actions/textActionService';
import type { TextActionService } from '@/types/actions';
import { UNKNOWN_DATE } from '@/utils/assetDates';

import { FakeHandoffs } from '../../../dev/fakes/FakeHandoffs';

let handoffs: FakeHandoffs;
let service: TextActionService;

beforeEach(() => {
  handoffs = new FakeHandoffs();
  service = createTextActionService(handoffs);
});

describe('openDetectedItem', () => {
  test.each([
    ['(415) 555-0132', 'tel:4155550132'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['(+60) 3–6057 1377', 'tel:+60360571377'],
    ['415-555-0132 ext. 12', 'tel:4155550132,12'],
    ['415-555-0132, x12', 'tel:4155550132,12'],
    ['415-555-0132 (Ext 12)', 'tel:4155550132,12'],
    ['+14155550132;ext=12', 'tel:+14155550132,12'],
    ['\u202a٠٥٠ ١٢٣ ٤٥٦٧\u202c', 'tel:0501234567'],
    ['۰۲۱-۱۲۳۴۵۶۷۸', 'tel:02112345678'],
    ['९८७६५ ४३२१०', 'tel:9876543210'],
    ['๐๒-๑๒๓-๔๕๖๗', 'tel:021234567'],
    ['＋８１（３）１２３４ー５６７８', 'tel:+81312345678'],
    ['0044 (0)20 7946 0958', 'tel:00442079460958'],
    ['+44 ( 0 ) 20 7946 0958', 'tel:+442079460958'],
    ['(+44) (0)20 7946 0958', 'tel:+442079460958'],
    ['(0)20 7946 0958', 'tel:02079460958'],
    ['01 23 45 67 89 poste 12', 'tel:0123456789,12'],
    ['+1 669 555 0133,,81234567890#', 'tel:+16695550133,81234567890'],
  ])('dials %s', async (value, url) => {
    await service.openDetectedItem({ kind: 'phone', value });

    expect(handoffs.records).toEqual([{ type: 'url', url }]);
  });

  test.each([
    ['www.example.com', 'https://www.example.com'],
    ['HTTP://Example.COM/Menu?a=1&b=2#top', 'http://example.com/Menu?a=1&b=2#top'],
    ['example.com/café "menu"', 'https://example.com/caf%C3%A9%20%22menu%22'],
    ['example.com/a%20b/50%', 'https://example.com/a%20b/50%25'],
    ['192.168.1.1', 'http://192.168.1.1'],
    ['ana+bills@example.com', 'mailto:ana%2Bbills@example.com'],
    ['mailto:ana@example.com?bcc=bo@example.com', 'mailto:ana@example.com'],
    ['www.example.com.', 'https://www.example.com'],
    ['ana@example.com,', 'mailto:ana@example.com'],
    ['ｗｗｗ．ｅｘａｍｐｌｅ．ｃｏｍ', 'https://www.example.com'],
  ])('opens the link %s', async (value, url) => {
    await service.openDetectedItem({ kind: 'link', value });

    expect(handoffs.records).toEqual([{ type: 'url', url }]);
  });

  test.each([
    ['apple', 'https://maps.apple.com/?address='],
    ['geo', 'geo:0,0?q='],
  ] as const)('encodes an address for %s maps', async (format, prefix) => {
    handoffs.mapsUrlFormat = format;

    await service.openDetectedItem({ kind: 'address', value: '#5 A&B Straße (rear)\ud800' });

    expect(handoffs.records).toEqual([
      { type: 'url', url: `${prefix}%235%20A%26B%20Stra%C3%9Fe%20%28rear%29` },
    ]);
  });

  test.each([
    ['link', 'javascript:alert(1)'],
    ['phone', '*#06#'],
    ['address', ' '],
  ] as const)('rejects the %s %j without quoting it', async (kind, value) => {
    await expect(service.openDetectedItem({ kind, value })).rejects.toThrow(
      new Error(`item.value is not valid for kind "${kind}"`),
    );
    expect(handoffs.records).toEqual([]);
  });

  test('rejects when the hand-off fails', async () => {
    handoffs.shouldFail = true;

    await expect(service.openDetectedItem({ kind: 'link', value: 'example.com' })).rejects.toThrow(
      'Simulated failure',
    );
  });
});

describe('openCoordinatesInMaps', () => {
  test.each([
    [
      'apple',
      -33.8568,
      151.2153,
      'https://maps.apple.com/?ll=-33.8568,151.2153&q=Photo%20location',
    ],
    ['geo', -33.8568, 151.2153, 'geo:-33.8568,151.2153?q=-33.8568,151.2153'],
    ['geo', 51.4779, -1e-7, 'geo:51.4779,0?q=51.4779,0'],
  ] as const)('opens %s maps at %d, %d', async (format, latitude, longitude, url) => {
    handoffs.mapsUrlFormat = format;

    await service.openCoordinatesInMaps({ latitude, longitude });

    expect(handoffs.records).toEqual([{ type: 'url', url }]);
  });

  test.each([91, NaN])('rejects the latitude %d', async (latitude) => {
    await expect(service.openCoordinatesInMaps({ latitude, longitude: 0 })).rejects.toThrow(
      RangeError,
    );
  });
});

describe('shareTextDocument', () => {
  test.each([
    [new Date(2024, 2, 15, 9, 5).getTime(), 'Photo text 2024-03-15 at 09.05.txt'],
    [NaN, 'Photo text.txt'],
    [UNKNOWN_DATE, 'Photo text.txt'],
  ])('names the document of a photo created at %d', async (createdAt, fileName) => {
    await service.shareTextDocument('Café 旅', createdAt);

    expect(handoffs.records).toEqual([{ type: 'document', fileName, text: 'Café 旅' }]);
  });
});
