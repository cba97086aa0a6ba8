:root {
  --navy: #233e55;
  --navy-light: #48698a;
  --slate: #5d768b;
  --page: #f6f8fa;
  --card: #fff;
  --text: #111827;
  --text-muted: #525e6d;
  --mint: #e5f8f7;
  --amber: #f5b951;
  --danger: #b42318;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--card);
  color: var(--text);
  font:
    1rem/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

/* Shorter than the app's hero, so that the form stays above the keyboard. */
.hero {
  position: relative;
  height: clamp(150px, 32vh, 280px);
  padding: 16px 24px;
  background: var(--navy) url('hero.svg') center bottom / cover no-repeat;
}

.hero-edge {
  position: absolute;
  bottom: -1px;
  left: 0;
  width: 100%;
  height: 32px;
  fill: var(--card);
}

.hero-stripe {
  fill: var(--amber);
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--card);
  font-size: 24px;
  font-weight: 700;
}

main,
form {
  display: flex;
  flex-direction: column;
}

main {
  gap: 12px;
  padding: 16px 24px 32px;
}

h1 {
  color: var(--navy);
  font-size: 1.625rem;
  line-height: 1.2;
  text-wrap: balance;
}

label {
  margin: 4px 0 6px;
  color: var(--navy);
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 55px;
  padding: 8px 16px;
  border: 1px solid var(--slate);
  border-radius: 12px;
  background: var(--page);
  color: inherit;
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.code {
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.15em;
  text-align: center;
}

:focus-visible {
  outline: 2px solid var(--navy);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

.field-error {
  margin-top: 6px;
  color: var(--danger);
  font-weight: 600;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 55px;
  padding: 8px 20px;
  border: 0;
  border-radius: 28px;
  background: none;
  color: var(--navy);
  font: inherit;
  font-weight: 700;
  text-align: center;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.primary {
  margin-top: 16px;
  background: linear-gradient(var(--navy-light), var(--navy) 60%) var(--navy);
  color: var(--card);
}

.outlined {
  border: 1.5px solid var(--navy);
}

.note {
  color: var(--text-muted);
  font-size: 0.875rem;
  text-wrap: balance;
  text-align: center;
}

.notice {
  margin-top: 4px;
  padding: 16px;
  border-radius: 12px;
  background: var(--mint);
  color: var(--navy);
}

@media (min-width: 520px) {
  body {
    background: var(--page);
  }

  .page {
    max-width: 420px;
    margin: 32px auto;
    overflow: hidden;
    border-radius: 12px;
    background: var(--card);
    box-shadow: 0 4px 24px rgb(17 24 39 / 12%);
  }
}
