import type { ScanPauseReason } from '@/types/scan';

export const PAUSE_MESSAGES: Record<ScanPauseReason, string> = {
  user: 'Resume whenever you like.',
  background: 'Scanning continues while Wordlight is open.',
  'no-access': 'Photo access was turned off. Allow it, then resume.',
  'library-error': 'Your photo library could not be listed. Resume to try again.',
  'engine-errors': 'Text recognition keeps failing. Close and reopen Wordlight, then resume.',
  'disk-full': 'This device is out of storage. Free some space, then resume. Nothing is lost.',
  'database-busy': 'The index is busy. Wait a moment, then resume. Nothing is lost.',
  'database-error': 'The index could not be saved. Resume to try again. Nothing is lost.',
};
