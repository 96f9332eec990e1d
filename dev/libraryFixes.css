/* Corrects how phone libraries render in a browser. None of this reaches the phone. */

/* HeroUI animates the thumb's `start`, which Reanimated does not apply on the web. */
.switch__root .switch__thumb {
  inset-inline-start: 2px !important;
  transition: inset-inline-start 0.15s;
}
.switch__root[aria-checked='true'] .switch__thumb {
  inset-inline-start: 18px !important;
}

/* CSS has no box-none, so the toast layer would block every click. */
.pointer-events-box-none {
  pointer-events: none !important;
}
.toast__root {
  pointer-events: auto;
}

/* The app draws its own focus border, and a phone shows no scrollbar track. */
#preview-phone :is(input, textarea) {
  outline: none;
  resize: none;
}
#preview-phone * {
  scrollbar-width: none;
}

/* The web stack hides a covered screen with display: none, which resets its scroll position. */
#preview-phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* After an entering animation, Reanimated's web cleanup positions the dialog off the screen. */
div:has(> div > .dialog__content) {
  position: relative !important;
  inset: auto !important;
  width: auto !important;
  height: auto !important;
}
