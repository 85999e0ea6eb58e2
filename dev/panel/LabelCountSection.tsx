import type { ReactElement } from 'react';

import { PanelSection } from './PanelSection';

type Props = { title: string; photoCountsByLabel: Map<string, number> };

export function LabelCountSection({ title, photoCountsByLabel }: Props): ReactElement {
  return (
    <PanelSection title={title}>
      {photoCountsByLabel.size === 0 ? (
        <p>None yet.</p>
      ) : (
        <ul className="dev-chips">
          {[...photoCountsByLabel].map(([label, photoCount]) => (
            <li key={label}>
              {label} ({photoCount})
            </li>
          ))}
        </ul>
      )}
    </PanelSection>
  );
}
