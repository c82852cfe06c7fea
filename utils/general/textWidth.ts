/** The advances of Overpass Bold, in twentieths of an em and rounded up a little. */
const ADVANCES: [twentieths: number, characters: string][] = [
  [5, " \u00a0'’.,"],
  [6, 'ijlíIÍ'],
  [8, 'ft1()'],
  [9, 'r-'],
  [10, 's'],
  [11, 'acekvzáéJ7/'],
  [12, 'bdghnopquxyóúFLT3'],
  [13, 'CEPSZÉ0245689'],
  [14, 'BDGKRVXY'],
  [16, 'M'],
  [17, 'W'],
  [18, 'm'],
];
const OTHERS = 15;
const advanceOf = new Map(
  ADVANCES.flatMap(([twentieths, characters]) => [...characters].map((c) => [c, twentieths])),
);

/** The width of one line of bold text, known before it is drawn. The other faces are narrower. */
export function textWidth(text: string, fontSize: number): number {
  let twentieths = 0;
  for (let i = 0; i < text.length; i++) twentieths += advanceOf.get(text[i]) ?? OTHERS;
  return (twentieths * fontSize) / 20;
}

export function widestOf(lines: string[], fontSize: number): number {
  return Math.max(...lines.map((line) => textWidth(line, fontSize)));
}

/** Breaks only between words, so a long word makes a line wider than `width`. */
export function linesOf(text: string, fontSize: number, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const longer = `${lines[lines.length - 1]} ${word}`;
    if (lines.length > 0 && textWidth(longer, fontSize) <= width) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

/** The largest whole size at which every word fits `width`, and the text takes about two lines. */
export function sizeToFit(text: string, width: number): number {
  return Math.floor(width / Math.max(widestOf(text.split(' '), 1), textWidth(text, 1) / 1.7));
}
