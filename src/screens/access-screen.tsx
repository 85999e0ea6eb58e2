import type { ReactElement } from 'react';

import { AccessDenied } from '@/components/onboarding/AccessDenied';
import { Onboarding } from '@/components/onboarding/Onboarding';
import { useLibraryStore } from '@/hooks/appContext';

export function AccessScreen(): ReactElement {
  const isDenied = useLibraryStore((state) => state.access === 'denied');
  return isDenied ? <AccessDenied /> : <Onboarding />;
}
