/** Between the Compass's parts, in points. */
export const GAP = 8;
/** A dial that is lower than this cannot be read. */
const LEAST_FIGURE = 132;
/** The dial shrinks this far for what is good to see, and further only for what must be seen. */
const COMFORTABLE_FIGURE = 260;

/**
 * What follows the dial. `good` is the Facing card and two townlands beyond it, or four neighbours.
 * The View names what is beyond, so under it the card alone is enough.
 * It does not depend on the names, so the dial keeps its size as the walker turns.
 */
const AHEAD = {
  facing: { needed: Infinity, good: 240 },
  view: { needed: Infinity, good: 150 },
  list: { needed: 220, good: 280 },
};

/** Each part's height takes in the gap that follows it. */
export interface Heights {
  room: number;
  notices: number;
  current: number;
  /** The Facing card, or the list of neighbours. */
  ahead: number;
}

type Part = 'notices' | 'current' | 'figure' | 'ahead';

interface Shown {
  ahead: keyof typeof AHEAD;
  tallest: number;
  /** The part of the figure that is a card, and does not shrink. */
  caption?: number;
}

/**
 * Keeps both townlands' names on screen. The figure, which is the dial or the View, shrinks and then
 * goes below them, where scrolling reaches it. If that is not enough, the notices go below too.
 */
export function arrange(
  { room, notices, current, ahead }: Heights,
  { caption = 0, ...shown }: Shown,
): { order: Part[]; figureHeight: number } {
  const { needed, good } = AHEAD[shown.ahead];
  const left = room - GAP - notices - current;
  const spare = left - GAP - caption - Math.min(ahead, needed);
  const upTo = (height: number): number => Math.floor(Math.min(shown.tallest, height)) + caption;
  if (spare >= LEAST_FIGURE) {
    const wanted = Math.max(COMFORTABLE_FIGURE, left - GAP - caption - good);
    return {
      order: ['notices', 'current', 'figure', 'ahead'],
      figureHeight: upTo(Math.min(wanted, spare)),
    };
  }
  const isCardCut = shown.ahead !== 'list' && ahead - GAP > left;
  return {
    order: isCardCut
      ? ['current', 'ahead', 'notices', 'figure']
      : ['notices', 'current', 'ahead', 'figure'],
    figureHeight: upTo(COMFORTABLE_FIGURE),
  };
}
