const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Returns the number in `text`, or null if it holds anything else. Accepts a decimal point or
 * comma, their Chinese forms, full-width digits, and a space between groups of three digits.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/\s*[.,。]\s*/, '.')
    .replace(/^(\d{1,3}) (?=\d{3}(\.|$))/, '$1');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
