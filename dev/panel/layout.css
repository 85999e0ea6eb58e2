/* In a narrow window, the app fills the viewport and the panel is below it. */
.dev-layout {
  --backdrop: light-dark(#e2e8f0, #1e293b);
  --canvas: light-dark(#ffffff, #020617);
  --surface: light-dark(#f1f5f9, #0f172a);
  --control: light-dark(#e2e8f0, #1e293b);
  --text: light-dark(#020617, #f8fafc);
  --secondary-text: light-dark(#475569, #cbd5e1);
  --accent: light-dark(#2563eb, #60a5fa);
  --danger: light-dark(#b91c1c, #f87171);

  position: fixed;
  inset: 0;
  overflow: auto;
  background: var(--backdrop);
}

.dev-screen {
  display: flex;
  flex-direction: column;
  height: 100%;
  /* Clips the app, and is the containing block of its fixed-position elements. */
  contain: strict;
  background: var(--canvas);
}

.dev-panel {
  box-sizing: border-box;
  margin-top: 16px;
}

@media (min-width: 820px) {
  .dev-layout {
    display: flex;
    flex-wrap: wrap;
    place-content: safe center;
    gap: 24px;
    padding: 16px;
  }

  .dev-screen,
  .dev-panel {
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow: 0 24px 64px rgb(2 6 23 / 10%);
  }

  .dev-screen[data-size='phone'] {
    width: 390px;
  }

  /* The panel wraps below a tablet rather than making it narrower than the two-pane layout. */
  .dev-screen[data-size='tablet'] {
    flex: 1 1 900px;
    max-width: 1180px;
  }

  .dev-panel {
    width: 360px;
    margin-top: 0;
    overflow-y: auto;
    scrollbar-width: thin;
  }

  .dev-launch-error {
    height: auto;
  }
}
