import type { AssetWriteResult } from '@/types/libraryWriter';

import { getWriteErrorCode, WRITE_FAIL_REASONS, type WriteErrorCode } from './writeFailReasons';

/** A null `errorCode` means success. */
export function createWriteResult(
  assetId: string,
  errorCode: WriteErrorCode | null,
): AssetWriteResult {
  return { assetId, failReason: errorCode && WRITE_FAIL_REASONS[errorCode] };
}

export function createFailedResults(
  assetIds: string[],
  errorCode: WriteErrorCode,
): AssetWriteResult[] {
  return assetIds.map((assetId) => createWriteResult(assetId, errorCode));
}

/** Resolves to the error code of `write`, or to null if it succeeds. */
export function catchWriteError(write: Promise<void>): Promise<WriteErrorCode | null> {
  return write.then(() => null, getWriteErrorCode);
}
