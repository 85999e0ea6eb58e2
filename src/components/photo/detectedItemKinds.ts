import type { IconName } from '@/components/ui/Icon';
import type { DetectedItemKind } from '@/types/textRecognizer';

type KindPresentation = { icon: IconName; name: string; actionLabel: string; failure: string };

export const DETECTED_ITEM_KINDS: Record<DetectedItemKind, KindPresentation> = {
  phone: {
    icon: 'phone-outline',
    name: 'Phone number',
    actionLabel: 'Call',
    failure: 'The call could not be started.',
  },
  link: {
    icon: 'link-variant',
    name: 'Link',
    actionLabel: 'Open link',
    failure: 'The link could not be opened.',
  },
  address: {
    icon: 'map-marker-outline',
    name: 'Address',
    actionLabel: 'Show address on map',
    failure: 'The maps app could not be opened.',
  },
};
