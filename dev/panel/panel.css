.dev-panel {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 20px;
  background: var(--canvas);
  color: var(--text);
  font:
    13px/1.4 Inter-Medium,
    system-ui,
    sans-serif;
}

.dev-panel :is(h2, h3, p, ul) {
  margin: 0;
}

.dev-panel :is(h2, h3, strong, .dev-button) {
  font-family: Inter-Bold, system-ui, sans-serif;
  font-weight: 700;
  font-synthesis: none;
}

.dev-panel h2 {
  font-size: 20px;
  letter-spacing: -0.5px;
}

.dev-panel h3 {
  color: var(--secondary-text);
  font-size: 11px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.dev-panel p {
  color: var(--secondary-text);
  font-size: 12px;
  overflow-wrap: anywhere;
}

.dev-panel strong {
  color: var(--text);
}

.dev-panel ul {
  padding: 0;
  list-style: none;
}

.dev-panel section,
.dev-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.dev-card {
  padding: 12px;
  border-radius: 16px;
  background: var(--surface);
}

.dev-log {
  gap: 2px;
  height: 36px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.dev-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

/* A transparent native input over its styled parent keeps keyboard and screen reader support. */
.dev-overlay-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.dev-panel :has(> input:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.dev-button {
  position: relative;
  flex: none;
  padding: 8px 14px;
  border: 0;
  border-radius: 999px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.dev-button:active {
  opacity: 0.7;
}

.dev-primary {
  background: var(--accent);
  color: var(--canvas);
}

.dev-danger {
  color: var(--danger);
}

.dev-field {
  display: grid;
  grid-template-columns: 96px 1fr;
  align-items: center;
}

.dev-segments {
  display: flex;
  padding: 2px;
  border-radius: 999px;
  background: var(--surface);
}

.dev-segments label {
  position: relative;
  flex: 1;
  padding: 5px 0;
  border-radius: 999px;
  font-size: 12px;
  text-align: center;
}

.dev-segments label:has(:checked) {
  background: var(--text);
  color: var(--canvas);
}

.dev-text-field {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  padding: 8px 12px;
  border-radius: 999px;
  background: var(--control);
  color: var(--secondary-text);
}

.dev-text-field input {
  flex: 1;
  width: 0;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  font: inherit;
}

.dev-photo-grid {
  display: grid;
  grid-auto-rows: 48px;
  grid-template-columns: repeat(auto-fill, minmax(46px, 1fr));
  gap: 4px;
  max-height: 124px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.dev-photo-grid li {
  position: relative;
  border-radius: 10px;
  background: var(--surface);
}

.dev-photo-grid img {
  display: block;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
}

.dev-photo-grid img:has(+ :checked) {
  outline: 3px solid var(--accent);
  outline-offset: -3px;
}

.dev-photo-grid [type='checkbox'] {
  position: absolute;
  top: 1px;
  right: 1px;
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}

.dev-chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.dev-chips li {
  padding: 4px 8px;
  border-radius: 12px;
  background: var(--surface);
  font-size: 12px;
  overflow-wrap: anywhere;
}
