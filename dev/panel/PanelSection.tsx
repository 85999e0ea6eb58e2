import type { ReactElement, ReactNode } from 'react';

type Props = { title: string; children: ReactNode };

export function PanelSection({ title, children }: Props): ReactElement {
  return (
    <section aria-label={title}>
      <h3>{title}</h3>
      {children}
    </section>
  );
}
