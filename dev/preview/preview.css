/* On a wide window, a phone-sized frame. The transform also confines fixed overlays to it. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #dcdeea;
  }

  body {
    width: 390px;
    height: 844px !important;
    max-height: 100vh;
    clip-path: inset(0 round 32px);
    transform: translateZ(0);
  }
}

/* Without this, the browser scrolls instead of passing the touch to the gesture. */
[data-testid^='drag-handle'],
[role='slider'] {
  touch-action: none;
}

input:focus {
  outline: none;
}
