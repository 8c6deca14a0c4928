const SENSITIVE_PATTERNS = {
  /** Serialised values, such as a search text or a place name. */
  quotedText: /"(?:[^"\\]|\\.)*"|“[^”]*”/g,
  /** The name of an exported file is the trip's name. */
  exportedFileName: /[^/]+\.gpx/g,
  urlQuery: /\?\S+=\S*/g,
  emailAddress: /[^\s@(<]+@[^\s@)>]+/g,
  token: /Bearer \S+|eyJ[\w.-]+|[\w-]{60,}/g,
  coordinate: /-?\d+[.,]\d{2,}/g,
};

/** Replaces everything in `text` that could be rider data. */
export function redactText(text: string): string {
  return Object.values(SENSITIVE_PATTERNS).reduce(
    (redactedText, pattern) => redactedText.replace(pattern, '[redacted]'),
    text
  );
}
