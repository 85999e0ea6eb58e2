import { format, formatDistanceStrict } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Coordinates, EpochMs } from '@/types/common';

import { isKnownDate } from './assetDates';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** `noun` is singular and has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

function formatPhotoDate(createdAt: EpochMs, pattern: string): string {
  return isKnownDate(createdAt) ? format(createdAt, pattern) : 'No date';
}

export function formatMonth(createdAt: EpochMs): string {
  return formatPhotoDate(createdAt, 'MMMM yyyy');
}

export function formatPhotoTime(createdAt: EpochMs): string {
  return formatPhotoDate(createdAt, 'd MMMM yyyy, HH:mm');
}

export function formatRemainingTime(remainingMs: number): string {
  if (remainingMs < millisecondsInMinute) return 'less than a minute left';
  return `about ${formatDistanceStrict(0, remainingMs)} left`;
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  const latitudeText = `${Math.abs(latitude).toFixed(5)}°\u00A0${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(longitude).toFixed(5)}°\u00A0${longitude < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}
