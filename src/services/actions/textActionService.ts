import { format } from 'date-fns';

import type { TextActionService } from '@/types/actions';
import type { EpochMs } from '@/types/common';
import type { SystemHandoffs } from '@/types/system';
import { isKnownDate } from '@/utils/assetDates';

import { buildCoordinatesUrl, buildDetectedItemUrl } from './textActionUrls';

/** Holds no recognised text, because the system logs file names and other apps display them. */
function buildDocumentFileName(photoCreatedAt: EpochMs): string {
  return isKnownDate(photoCreatedAt)
    ? `Photo text ${format(photoCreatedAt, "yyyy-MM-dd 'at' HH.mm")}.txt`
    : 'Photo text.txt';
}

export function createTextActionService(handoffs: SystemHandoffs): TextActionService {
  return {
    get canOpenSinglePhoto() {
      return handoffs.canOpenSinglePhoto;
    },
    canPlaceCalls: () => handoffs.canPlaceCalls(),

    async openDetectedItem(item) {
      const url = buildDetectedItemUrl(item, handoffs.mapsUrlFormat);
      if (url === null) throw new Error(`item.value is not valid for kind "${item.kind}"`);
      await handoffs.openUrl(url);
    },

    async openCoordinatesInMaps(coordinates) {
      const url = buildCoordinatesUrl(coordinates, handoffs.mapsUrlFormat);
      if (url === null) throw new RangeError('latitude or longitude is out of range');
      await handoffs.openUrl(url);
    },

    openInPhotos: (assetId) => handoffs.openInPhotos(assetId),
    copyText: (text) => handoffs.copyText(text),
    shareTextDocument: (text, photoCreatedAt) =>
      handoffs.shareTextDocument(buildDocumentFileName(photoCreatedAt), text),
  };
}
