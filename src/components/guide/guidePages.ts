import actingOnText from '@assets/guide/acting-on-text.md';
import albumsAndKeywords from '@assets/guide/albums-and-keywords.md';
import extension from '@assets/guide/extension.md';
import privacy from '@assets/guide/privacy.md';
import scanning from '@assets/guide/scanning.md';
import searching from '@assets/guide/searching.md';
import systemSearch from '@assets/guide/system-search.md';
import troubleshooting from '@assets/guide/troubleshooting.md';

import type { IconName } from '@/components/ui/Icon';
import type { GuidePageId } from '@/types/navigation';

type GuidePage = { title: string; summary: string; icon: IconName; assetModule: number | string };

export const GUIDE_PAGES: Record<GuidePageId, GuidePage> = {
  scanning: {
    title: 'Scanning',
    summary: 'Each photo is read once',
    icon: 'line-scan',
    assetModule: scanning,
  },
  searching: {
    title: 'Searching',
    summary: 'Combine words, with examples to try',
    icon: 'magnify',
    assetModule: searching,
  },
  'acting-on-text': {
    title: 'Acting on text',
    summary: 'Copy, call, open and share',
    icon: 'gesture-tap',
    assetModule: actingOnText,
  },
  'albums-and-keywords': {
    title: 'Albums and keywords',
    summary: 'Keep results in your photo library',
    icon: 'folder-plus-outline',
    assetModule: albumsAndKeywords,
  },
  extension: {
    title: 'The editing extension',
    summary: 'Get text while you are in your photos',
    icon: 'image-edit-outline',
    assetModule: extension,
  },
  'system-search': {
    title: 'System search',
    summary: 'Start a search outside the app',
    icon: 'cellphone-text',
    assetModule: systemSearch,
  },
  privacy: {
    title: 'Privacy',
    summary: 'What stays on this device',
    icon: 'shield-check-outline',
    assetModule: privacy,
  },
  troubleshooting: {
    title: 'Troubleshooting',
    summary: 'When a photo is not found',
    icon: 'lifebuoy',
    assetModule: troubleshooting,
  },
};

export const GUIDE_PAGE_IDS = Object.keys(GUIDE_PAGES) as GuidePageId[];
