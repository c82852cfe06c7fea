import type { Names } from '@/utils/data/townland';
import { ownerAt } from '@/utils/dial/dialCells';
import { type Point, turned } from '@/utils/dial/dialPlane';
import type { DialScene } from '@/utils/dial/dialScene';
import { linesOf, widestOf } from '@/utils/general/textWidth';
import type { Facing } from '@/utils/geometry/facing';

/** In ems. A longer name wraps between its words. */
const LINE_WIDTH = 6.5;
export const LINE_HEIGHT = 1.15;
const CLEARANCE = 5;
const WALKER: Patch = { x: 0, y: 0, width: 14, height: 14 };
/** How far along a name, either way from its middle, the ground must be its own. */
const OWN_SHARE = 0.22;
const TAG = { padX: 7, padY: 4, gap: 9 };

/** A level box, by its middle. */
interface Patch extends Point {
  width: number;
  height: number;
}

export interface Lettering extends Patch {
  lines: string[];
  fontSize: number;
}

/** A name at its spot, from the walker with north up. */
interface DialName extends Lettering {
  id: string;
}

function letteringOf(text: string, fontSize: number, { x, y }: Point): Lettering {
  const width = Math.max(LINE_WIDTH * fontSize, widestOf(text.split(' '), fontSize));
  const lines = linesOf(text, fontSize, width);
  const height = lines.length * LINE_HEIGHT * fontSize;
  return { lines, fontSize, x, y, width: widestOf(lines, fontSize), height };
}

/** The roomiest first. */
export function namesOf(
  { sheet, walker }: DialScene,
  nameOf: (names: Names) => string,
  fontSize: number,
): DialName[] {
  return sheet.spots.map(({ townland, x, y }) => ({
    id: townland.id,
    ...letteringOf(nameOf(townland), fontSize, { x: x - walker.x, y: y - walker.y }),
  }));
}

/** Where a name stands at a heading. It stays level, and slides inward to keep off the ring. */
export function placeOf(name: Patch, headingDeg: number, reach: number): Point {
  'worklet';
  const { x, y } = turned(name, -headingDeg);
  const halfWidth = name.width / 2 + 2;
  const mostY = Math.sqrt(Math.max(0, reach ** 2 - halfWidth ** 2)) - name.height / 2;
  const restY = Math.max(-mostY, Math.min(mostY, y));
  const chord = Math.sqrt(Math.max(0, reach ** 2 - (Math.abs(restY) + name.height / 2) ** 2));
  const mostX = Math.max(0, chord - halfWidth);
  return { x: Math.max(-mostX, Math.min(mostX, x)), y: restY };
}

/**
 * The names that fit at a heading: mostly on their own ground, and clear of each other, of the
 * `taken` patches and of the coloured townlands, which are named elsewhere.
 */
export function namesThatFit(
  scene: DialScene,
  names: DialName[],
  headingDeg: number,
  taken: Patch[],
  colouredIds: (string | undefined)[],
): DialName[] {
  const { sheet } = scene;
  const headingMark = { x: 0, y: -sheet.reach, width: 8, height: 14 };
  const patches = [WALKER, headingMark, ...taken];
  return names.filter((name) => {
    if (colouredIds.includes(name.id) || name.width > 1.6 * sheet.reach) return false;
    const patch = { ...name, ...placeOf(name, headingDeg, sheet.reach) };
    const idAlong = (share: number): string | null => idUnder(scene, patch, share, headingDeg);
    const isFitting =
      [-OWN_SHARE, 0, OWN_SHARE].every((share) => idAlong(share) === name.id) &&
      [-0.45, 0.45].every((share) => !colouredIds.some((id) => id === idAlong(share))) &&
      !patches.some((other) => overlap(patch, other));
    if (isFitting) patches.push(patch);
    return isFitting;
  });
}

/** The townland under a level patch, a share of its width from its middle. */
function idUnder(
  { sheet, walker }: DialScene,
  patch: Patch,
  share: number,
  headingDeg: number,
): string | null {
  const { x, y } = turned({ x: patch.x + share * patch.width, y: patch.y }, headingDeg);
  return ownerAt(sheet, { x: x + walker.x, y: y + walker.y })?.id ?? null;
}

function overlap(a: Patch, b: Patch): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + CLEARANCE &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + CLEARANCE
  );
}

/**
 * The faced townland's tag. It sits on the line just past the boundary or, where it would cover
 * another mark or leave the dial, on whichever side has more of its ground.
 */
export function tagOf(
  scene: DialScene,
  [faced, next]: Pick<Facing, 'townland' | 'distanceM'>[],
  headingDeg: number,
  text: string,
  fontSize: number,
): Lettering {
  const { reach, pointsPerM } = scene.sheet;
  const lettering = letteringOf(text, fontSize, WALKER);
  const width = lettering.width + 2 * TAG.padX;
  const height = lettering.height + 2 * TAG.padY;
  const tag = { ...lettering, width, height };
  const up = faced.distanceM * pointsPerM;
  const nextUp = next ? next.distanceM * pointsPerM : Infinity;
  const top = up + TAG.gap + height;
  if (top <= Math.min(reach, nextUp - TAG.gap / 2)) return { ...tag, y: height / 2 - top };
  const highest = reach - height / 2;
  if (up > reach) return { ...tag, y: TAG.gap * 2 - highest };
  const right = { ...tag, x: width / 2 + TAG.gap, y: -Math.min(highest, up + height / 2) };
  const left = { ...right, x: -right.x };
  const groundOf = (side: Patch): number =>
    [-0.5, -0.25, 0, 0.25, 0.5].filter(
      (share) => idUnder(scene, side, share, headingDeg) === faced.townland.id,
    ).length;
  return groundOf(left) > groundOf(right) ? left : right;
}
