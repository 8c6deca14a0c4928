body:has(> .phone-frame) {
  display: grid;
  place-items: center;
  background: #dcdeea;
}

.phone-frame {
  width: 390px;
  max-width: 100vw;
  height: min(844px, 100vh - 32px);
  border: none;
  border-radius: 32px;
  box-shadow: 0 0 0 8px #2d324a;
}

/* A phone reserves no width for scroll bars, and a drag selects no text. */
* {
  scrollbar-width: none;
}

body {
  user-select: none;
}

/* Without this, the browser scrolls instead of passing the touch to the gesture. */
[data-testid^='drag-handle'],
[role='slider'] {
  touch-action: none;
}

/* On a phone, a covered screen keeps its layout. Without this, its sheet measures a height of 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

input:focus {
  outline: none;
}
