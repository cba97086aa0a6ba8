/*
 * The body is the phone's screen. react-native-web appends each Modal to the body
 * with fixed positioning, and `contain` confines those to the body's box.
 */
html {
  --screen-top: 0px;
  --screen-left: 0px;
  --screen-width: 100vw;
  --screen-height: calc(100dvh - var(--camera-controls-height));
  --camera-controls-height: 0px;

  height: 100%;
  overflow: hidden;
  background: #e6ebf0;
}

html:has(.camera-controls) {
  --camera-controls-height: 56px;
}

body {
  position: fixed;
  top: var(--screen-top);
  left: var(--screen-left);
  width: var(--screen-width);
  height: var(--screen-height);
  margin: 0;
  contain: strict;
  background: #f6f8fa;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
}

/* A browser can scroll a tab view's hidden overflow sideways; a phone cannot. */
div:has(> div > div > div > [role='tabpanel']) {
  overflow: clip;
}

/* A phone marks focus with the caret alone. Fields with their own outline keep it. */
:where(#app, [role='dialog']) :where(input, div[tabindex]:not([role])) {
  outline-style: none;
}

@media (width >= 900px) {
  html {
    --available-height: calc(100dvh - var(--camera-controls-height));
    --screen-top: calc((var(--available-height) - var(--screen-height)) / 2);
    --screen-left: calc(50vw - 415px);
    --screen-width: 390px;
    --screen-height: min(844px, var(--available-height) - 40px);
  }

  body {
    border-radius: 22px;
    box-shadow:
      0 0 0 10px #111827,
      0 20px 48px 8px rgb(17 24 39 / 30%);
  }
}
