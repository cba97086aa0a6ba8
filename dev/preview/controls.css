.panel,
.camera-controls,
.system-prompt,
.calendar {
  --navy: #233e55;
  --muted: #4b5f70;
  --border: #c5ced6;

  box-sizing: border-box;
  border: 0;
  color: #111827;
  font:
    14px/1.35 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;

  :is(h1, h2, p) {
    margin: 0;
  }

  :is(button, .button) {
    position: relative;
    padding: 7px 12px;
    border: 1px solid var(--border);
    border-radius: 999px;
    background: white;
    color: var(--navy);
    font: inherit;
    font-weight: 600;
    cursor: pointer;

    &:hover {
      border-color: var(--navy);
    }
  }

  label input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }

  label:has(:focus-visible) {
    outline: 2px solid var(--navy);
    outline-offset: 2px;
  }

  :is(label:has(:checked), button[aria-pressed='true']) {
    background: var(--navy);
    color: white;
  }
}

.panel {
  display: grid;
  gap: 10px;
  inset: 0 auto 0 calc(50vw + 25px);
  width: 400px;
  max-height: 100dvh;
  padding: 10px 0;
  background: none;

  h1 {
    color: var(--navy);
    font-size: 20px;
  }

  h2 {
    color: var(--navy);
    font-size: 15px;
  }

  section {
    display: grid;
    gap: 8px;
    padding: 12px 16px;
    border-radius: 12px;
    background: white;
  }

  strong {
    font-weight: 500;
  }

  fieldset {
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend {
    padding: 0 0 3px;
  }

  legend,
  .hint {
    color: var(--muted);
    font-size: 13px;
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  .actions {
    display: flex;
    gap: 8px;
    margin-top: 4px;
  }

  .code {
    font:
      700 22px ui-monospace,
      monospace;
    letter-spacing: 2px;
  }

  .segments {
    display: flex;
    border-radius: 999px;
    background: #eef2f5;

    label {
      position: relative;
      flex: auto;
      padding: 6px 8px;
      border-radius: inherit;
      text-align: center;
    }
  }
}

.system-prompt {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr) auto;
  gap: 12px;
  top: calc(var(--screen-top) + var(--screen-height) / 2);
  left: calc(var(--screen-left) + var(--screen-width) / 2);
  translate: -50% -50%;
  width: 290px;
  max-height: calc(var(--screen-height) - 80px);
  margin: 0;
  padding: 20px;
  border-radius: 20px;
  box-shadow: 0 8px 40px rgb(17 24 39 / 40%);

  h2 {
    font-size: 17px;
  }

  p {
    overflow: auto;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  footer {
    display: flex;
    gap: 8px;
  }

  button {
    flex: auto;
    min-height: 48px;
  }
}

.calendar {
  margin: 16px 16px 0;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  font-size: 16px;
}

.viewfinder {
  height: 100%;
  background: radial-gradient(#37414d, #111827);

  &[data-torch='true'] {
    background: radial-gradient(#7b848f, #111827);
  }

  video {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}

.camera-controls {
  display: flex;
  align-items: center;
  gap: 4px;
  inset: auto auto 0 var(--screen-left);
  width: var(--screen-width);
  height: var(--camera-controls-height);
  overflow: visible;
  background: none;
  pointer-events: auto;

  :is(button, .button) {
    padding-inline: 8px;
    font-size: 13px;
  }

  form {
    display: contents;
  }

  input[name='code'] {
    flex: 1;
    min-width: 0;
    padding: 7px 10px;
    border: 1px solid var(--border);
    border-radius: 999px;
    font: inherit;
  }

  p {
    position: absolute;
    inset: auto 4px 100%;
    padding: 8px 12px;
    border-radius: 12px;
    background: white;
    pointer-events: none;
  }
}
