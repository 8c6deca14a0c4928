import { sumBy } from 'es-toolkit/math/sumBy';

export const CAPTION_FONT_SIZE = 12;

const MAX_CAPTION_WIDTH = 140;

/** Upper estimates for Inter SemiBold, because SVG text cannot be measured before it is drawn. */
function estimateCharacterWidthEm(character: string): number {
  if (/[ .,'fijlrtI]/.test(character)) return 0.36;
  if (/[MWmw\u2E80-\uFFFF]/.test(character)) return 1;
  return character === character.toLowerCase() ? 0.63 : 0.76;
}

export function estimateCaptionWidth(text: string): number {
  const widthEm = sumBy([...text], estimateCharacterWidthEm);
  return Math.ceil(widthEm * CAPTION_FONT_SIZE);
}

export function truncateCaption(text: string): string {
  const width = estimateCaptionWidth(text);
  if (width <= MAX_CAPTION_WIDTH) return text;
  const characters = [...text];
  const keptCount = Math.floor((characters.length * MAX_CAPTION_WIDTH) / width) - 1;
  return `${characters.slice(0, keptCount).join('').trimEnd()}…`;
}
