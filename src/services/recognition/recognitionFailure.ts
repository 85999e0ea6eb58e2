import { RecognitionError, type RecognitionErrorCode } from '@/types/textRecognizer';

type RecognitionFailure = { failCode: RecognitionErrorCode; failReason: string };

const FAIL_REASONS: Record<RecognitionErrorCode, string> = {
  'cloud-only': 'This photo is only in iCloud.',
  unreadable: 'This photo could not be opened.',
  engine: 'Text recognition failed on this photo.',
  timeout: 'Reading this photo took too long.',
};

/** Never exposes `error.message`, which is technical and may name a file. */
export function describeRecognitionFailure(error: unknown): RecognitionFailure {
  if (error instanceof RecognitionError) {
    return { failCode: error.code, failReason: error.userMessage ?? FAIL_REASONS[error.code] };
  }
  return { failCode: 'engine', failReason: FAIL_REASONS.engine };
}
