import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { likenessOf, spellingsOf } from '@/services/dataBuild/shape/official/likeness';
import { boxOverlapHa, overlapHa } from '@/services/dataBuild/shape/official/overlap';
import { areaHaOf, boxAround, decodeOutline, toLatLon } from '@/utils/geometry/outline';

/** An islet drawn twice may miss itself by this much. */
const ASTRAY_M = 150;
const ALIKE = 0.6;
/** Of the smaller of two outlines with like names. */
const MIN_SHARE = 0.4;
/** Of the ground that either of two outlines covers, when their names differ. */
const MIN_FIT = 0.6;

export interface OutlineMatch<T> {
  outline: ShapedArea;
  townland: T;
  isNameAlike: boolean;
}

interface Candidate<T> extends OutlineMatch<T> {
  score: number;
  /** Most of the outline lies in the townland, and it has the townland's name. */
  isPart: boolean;
}

/**
 * Pairs official outlines with townlands, the surest pairs first. An outline gets at most one
 * townland, and a townland gets more than one outline only where they are its parts.
 */
export function matchOutlines<T extends ShapedArea>(
  outlines: ShapedArea[],
  townlands: T[],
): OutlineMatch<T>[] {
  const candidates = findCandidates(outlines, townlands).sort((a, b) => b.score - a.score);
  const matches = new Map<ShapedArea, OutlineMatch<T>>();
  const taken = new Set<T>();
  for (const candidate of candidates) {
    if (matches.has(candidate.outline) || taken.has(candidate.townland)) continue;
    matches.set(candidate.outline, candidate);
    taken.add(candidate.townland);
  }
  for (const candidate of candidates) {
    if (candidate.isPart && !matches.has(candidate.outline)) {
      matches.set(candidate.outline, candidate);
    }
  }
  // A publisher may give a detached part a row of its own, under the same id and name.
  const keyOf = ({ id, nameEn }: ShapedArea): string => `${id} ${nameEn}`;
  const byKey = new Map([...matches.values()].map((match) => [keyOf(match.outline), match]));
  for (const outline of outlines) {
    const sibling = byKey.get(keyOf(outline));
    if (sibling && !matches.has(outline)) matches.set(outline, { ...sibling, outline });
  }
  return [...matches.values()];
}

function findCandidates<T extends ShapedArea>(
  outlines: ShapedArea[],
  townlands: T[],
): Candidate<T>[] {
  const index = indexAreas(
    townlands.map((townland) => ({
      ...townland,
      townland,
      spellings: spellingsOf(townland),
      drawnHa: areaHaOf(decodeOutline(townland.geometry)),
    })),
  );
  return outlines.flatMap((outline) => {
    const spellings = spellingsOf(outline);
    const parts = decodeOutline(outline.geometry);
    const { minX, minY } = boxAround(toLatLon([outline.minX, outline.minY]), ASTRAY_M);
    const { maxX, maxY } = boxAround(toLatLon([outline.maxX, outline.maxY]), ASTRAY_M);
    return index.meeting({ minX, minY, maxX, maxY }).flatMap(({ townland, drawnHa, ...other }) => {
      const likeness = likenessOf(spellings, other.spellings);
      const [isSame, isNameAlike] = [likeness === 1, likeness >= ALIKE];
      const [smallerHa, largerHa] = [outline.areaHa, drawnHa].sort((a, b) => a - b);
      // Most neighbours are ruled out before they are decoded.
      const mostHa = Math.min(smallerHa, boxOverlapHa(outline, townland));
      if (!isNameAlike && mostHa < MIN_FIT * largerHa) return [];
      const sharedHa = overlapHa(parts, decodeOutline(townland.geometry));
      const fit = sharedHa / (smallerHa + largerHa - sharedHa);
      const isMatch =
        isSame || fit >= MIN_FIT || (isNameAlike && sharedHa >= MIN_SHARE * smallerHa);
      if (!isMatch) return [];
      const score = fit + (isSame ? 1 : likeness / 2);
      const isPart = isSame && sharedHa > outline.areaHa / 2;
      return [{ outline, townland, isNameAlike, score, isPart }];
    });
  });
}
