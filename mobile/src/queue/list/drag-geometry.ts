/** A stretch of the list, from the top down. */
export interface Span {
  y: number
  height: number
}

const EDGE = 56
/** Points a millisecond: a row every 60 ms or so. */
const TOP_SPEED = 1.6
/** A row picked up at an edge must not run away before it has been moved towards that edge. */
const INTENT = 12

/** The position that a dragged row takes: it passes a neighbour on covering half of it. */
export function landingPosition(
  dragged: Span,
  from: number,
  count: number,
  spanAt: (position: number) => Span,
): number {
  const middleOf = (position: number): number => spanAt(position).y + spanAt(position).height / 2
  let position = from
  while (position > 1 && dragged.y < middleOf(position - 1)) position--
  if (position < from) return position
  while (position < count && dragged.y + dragged.height > middleOf(position + 1)) position++
  return position
}

/** Points a millisecond, negative upwards. It grows the further that the row is pushed. */
export function edgeSpeed(dragged: Span, viewportHeight: number, travelled: number): number {
  const speedAt = (depth: number): number =>
    TOP_SPEED * Math.min(1, Math.max(0, depth) / (2 * EDGE)) ** 2
  if (travelled < -INTENT) return -speedAt(EDGE - dragged.y)
  if (travelled > INTENT) return speedAt(dragged.y + dragged.height - (viewportHeight - EDGE))
  return 0
}

/** How far the row at `position` steps aside for a dragged one. */
export function stepAside(
  position: number,
  { from, to, height }: { from: number; to: number; height: number },
): number {
  if (position > from && position <= to) return -height
  return position < from && position >= to ? height : 0
}
