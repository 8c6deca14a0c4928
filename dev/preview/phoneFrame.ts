const MIN_DESKTOP_WIDTH_PX = 600;

export function isDesktopWindow(): boolean {
  return window.innerWidth >= MIN_DESKTOP_WIDTH_PX;
}

/** Loads this page again in a phone-sized iframe, so that the app measures a phone's window. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = document.title;
  frame.src = window.location.href;
  document.body.replaceChildren(frame);
}
