/** The drag handles, measured inwards from the right edge of the list. */
const HANDLE_COLUMN = { right: -20, width: 46 };

interface HitSlop {
  right: number;
  width: number;
  top: number;
  height: number;
}

/**
 * Returns the part of the list's viewport that holds the drag handles. `rowEdges` has the offset of
 * each stop's row in the list's content, followed by the end of the last row.
 */
export function getHandleHitSlop(rowEdges: number[], scrollOffset: number): HitSlop {
  const visibleEdges = rowEdges.map((edge) => Math.max(0, edge - scrollOffset));
  const topEdge = Math.min(...visibleEdges);
  return { ...HANDLE_COLUMN, top: -topEdge, height: Math.max(...visibleEdges) - topEdge };
}

/** Returns the first or last index if `translation` takes the row at `index` past it, else null. */
export function findOvershotIndex(
  rowEdges: number[],
  index: number,
  translation: number
): number | null {
  'worklet';
  const [rowTop, rowBottom] = rowEdges.slice(index);
  if (rowTop === undefined || rowBottom === undefined) return null;
  if (rowTop + translation < Math.min(...rowEdges)) return 0;
  return rowBottom + translation > Math.max(...rowEdges) ? rowEdges.length - 2 : null;
}
