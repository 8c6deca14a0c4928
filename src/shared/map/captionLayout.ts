import type { Coordinate } from '@arrivolt/core';

import type { ColorName } from '../theme';
import { estimateCaptionWidth, truncateCaption } from './captionText';
import type { MapMarker } from './mapViewProps';
import { type Frame, getMarkerFrame, offsetFrame } from './markerFrame';
import type { Point } from './mercator';

export interface Caption {
  id: string;
  text: string;
  color: ColorName;
  coordinate: Coordinate;
  /** The horizontal distance from `coordinate` to the text. */
  gap: number;
}

export interface PositionedCaption extends Caption {
  side: 'left' | 'right';
}

export interface Viewport {
  width: number;
  getScreenPoint: (coordinate: Coordinate) => Point;
}

const CAPTION_HEIGHT = 18;
const HALO_WIDTH = 3;
const MARKER_CAPTION_GAP = 17;

/** Includes the gap, so that the frame touches the coordinate and can be anchored to it. */
export function getCaptionFrame({
  text,
  gap,
  side,
}: Pick<PositionedCaption, 'text' | 'gap' | 'side'>): Frame {
  const width = gap + estimateCaptionWidth(text) + HALO_WIDTH;
  const left = side === 'right' ? 0 : -width;
  return { left, top: -CAPTION_HEIGHT / 2, width, height: CAPTION_HEIGHT };
}

function getTextFrame(caption: PositionedCaption): Frame {
  const frame = getCaptionFrame(caption);
  const left = caption.side === 'right' ? caption.gap : frame.left;
  return { ...frame, left, width: frame.width - caption.gap };
}

function areOverlapping(first: Frame, second: Frame): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

export function getMarkerCaptions(markers: readonly MapMarker[]): Caption[] {
  return markers.flatMap(({ id, caption, coordinate }) =>
    caption
      ? { id, coordinate, text: truncateCaption(caption), color: 'text', gap: MARKER_CAPTION_GAP }
      : []
  );
}

/**
 * Puts each caption on a side where it covers no marker and no earlier caption, and fits the
 * width of `viewport`. A caption without such a side is omitted.
 */
export function positionCaptions(
  captions: readonly Caption[],
  markers: readonly MapMarker[],
  { width, getScreenPoint }: Viewport
): PositionedCaption[] {
  const occupiedFrames = markers.map((marker) =>
    offsetFrame(getMarkerFrame(marker), getScreenPoint(marker.coordinate))
  );
  const positionedCaptions: PositionedCaption[] = [];

  for (const caption of captions) {
    const point = getScreenPoint(caption.coordinate);
    const candidates = (['right', 'left'] as const)
      .map((side) => ({ side, frame: offsetFrame(getTextFrame({ ...caption, side }), point) }))
      .filter(({ frame }) => !occupiedFrames.some((other) => areOverlapping(frame, other)));
    const candidate = candidates.find(
      ({ frame }) => frame.left >= 0 && frame.left + frame.width <= width
    );
    if (!candidate) continue;
    occupiedFrames.push(candidate.frame);
    positionedCaptions.push({ ...caption, side: candidate.side });
  }
  return positionedCaptions;
}
