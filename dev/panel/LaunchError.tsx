import './layout.css';
import './panel.css';

import type { ReactElement } from 'react';

import { DatabaseLockedError } from '../sqlite/OpfsDatabaseFile';

type Props = { error: unknown };

export function LaunchError({ error }: Props): ReactElement {
  const isLocked = error instanceof DatabaseLockedError;
  return (
    <div className="dev-layout">
      <div role="alert" className="dev-panel dev-launch-error">
        <h2>{isLocked ? 'Wordlight is open in another tab' : 'Wordlight could not start'}</h2>
        <p>
          {isLocked
            ? 'Only one tab can use the index. Close the other tab, then reload.'
            : String(error)}
        </p>
        <button className="dev-button dev-primary" onClick={() => window.location.reload()}>
          Reload
        </button>
      </div>
    </div>
  );
}
