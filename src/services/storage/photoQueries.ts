import type { EpochMs, IsoDateTime } from '@/types/common';
import type { SqlExecutor } from '@/types/database';
import type { DetectedItem, ScannedPhoto, TextBlock } from '@/types/entities';
import type { FailedPhoto } from '@/types/library';

import { FIXED_POINT_SCALE } from './photoWrites';

type StoredScan = {
  scan: ScannedPhoto;
  blocks: TextBlock[];
  items: DetectedItem[];
  modifiedAt: EpochMs;
  isEdited: boolean;
};

type ScanRow = Omit<ScannedPhoto, 'scannedAt' | 'assetModifiedAt' | 'creationDate' | 'hasText'> & {
  scannedAt: EpochMs;
  modifiedAt: EpochMs;
  createdAt: EpochMs;
  isEdited: number;
  blocksJson: string;
  itemsJson: string;
};

// One statement, so that a concurrent rescan cannot mix the text and the blocks of two scans.
const SELECT_SCAN = `
  SELECT asset_id AS assetId, scanned_at AS scannedAt, asset_modified_at AS modifiedAt,
    created_at AS createdAt, is_edited AS isEdited, latitude, longitude, status,
    language_set AS languageSet, fail_code AS failCode, fail_reason AS failReason,
    coalesce(text, '') AS text,
    (
      SELECT json_group_array(json_object(
        'id', hex(id), 'assetId', asset_id, 'line', line,
        'x', x, 'y', y, 'w', w, 'h', h, 'confidence', confidence
      ) ORDER BY line_index)
      FROM text_block WHERE photo_key = scanned_photo.photo_key
    ) AS blocksJson,
    (
      SELECT json_group_array(json_object(
        'id', hex(id), 'assetId', asset_id, 'kind', kind,
        'value', value, 'start', start_offset, 'end', end_offset
      ) ORDER BY item_index)
      FROM detected_item WHERE photo_key = scanned_photo.photo_key
    ) AS itemsJson
  FROM scanned_photo LEFT JOIN photo_text USING (photo_key)
  WHERE asset_id = ?
`;

function toIsoDateTime(time: EpochMs): IsoDateTime {
  return new Date(time).toISOString();
}

function formatUuid(hex: string): string {
  return hex.toLowerCase().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function decodeBlock(block: TextBlock): TextBlock {
  return {
    ...block,
    id: formatUuid(block.id),
    x: block.x / FIXED_POINT_SCALE,
    y: block.y / FIXED_POINT_SCALE,
    w: block.w / FIXED_POINT_SCALE,
    h: block.h / FIXED_POINT_SCALE,
    confidence: block.confidence / FIXED_POINT_SCALE,
  };
}

function decodeItem(item: DetectedItem): DetectedItem {
  return { ...item, id: formatUuid(item.id) };
}

export async function readStoredScan(
  executor: SqlExecutor,
  assetId: string,
): Promise<StoredScan | null> {
  const [row] = await executor.queryRows<ScanRow>(SELECT_SCAN, [assetId]);
  if (!row) return null;
  const { scannedAt, modifiedAt, createdAt, isEdited, blocksJson, itemsJson, ...fields } = row;
  return {
    scan: {
      ...fields,
      scannedAt: toIsoDateTime(scannedAt),
      assetModifiedAt: toIsoDateTime(modifiedAt),
      creationDate: toIsoDateTime(createdAt),
      hasText: fields.text !== '',
    },
    blocks: JSON.parse(blocksJson).map(decodeBlock),
    items: JSON.parse(itemsJson).map(decodeItem),
    modifiedAt,
    isEdited: isEdited === 1,
  };
}

/** Newest first, without hidden photos. */
export function readFailedPhotos(executor: SqlExecutor): Promise<FailedPhoto[]> {
  return executor.queryRows<FailedPhoto>(
    `SELECT asset_id AS assetId, asset_modified_at AS modifiedAt, created_at AS createdAt,
       fail_reason AS failReason
     FROM scanned_photo WHERE status = 'failed' AND NOT is_hidden ORDER BY photo_key`,
  );
}
