import { decodeOutline, scaleAt, toVertex } from '@/utils/geometry/outline';

// The rules written the obvious way, with no index, for the fast code to be held to.

const edgesOf = (rings) => rings.flatMap((ring) => ring.slice(1).map((b, i) => [ring[i], b]));

export function contains(rings, [x, y]) {
  let isInside = false;
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const [a, b] = [ring[i - 1], ring[i]];
      if (a[1] > y !== b[1] > y && x < a[0] + ((b[0] - a[0]) * (y - a[1])) / (b[1] - a[1]))
        isInside = !isInside;
    }
  }
  return isInside;
}

function isOnEdge(edges, [x, y]) {
  return edges.some(([a, b]) => {
    const [dx, dy] = [b[0] - a[0], b[1] - a[1]];
    const along = Math.max(
      0,
      Math.min(1, ((x - a[0]) * dx + (y - a[1]) * dy) / (dx * dx + dy * dy)),
    );
    return Math.hypot(a[0] + dx * along - x, a[1] + dy * along - y) <= 1e-6;
  });
}

export function slowGeometry(townlands) {
  const shapes = [...townlands]
    .sort((a, b) => a.areaHa - b.areaHa || (a.id < b.id ? -1 : 1))
    .map(({ id, geometry }) => ({ id, rings: decodeOutline(geometry).flat() }))
    .map((shape) => ({ ...shape, edges: edgesOf(shape.rings) }));

  function idAt(vertex) {
    const ids = [];
    for (const { id, rings, edges } of shapes) {
      if (isOnEdge(edges, vertex)) {
        ids.push(id);
      } else if (contains(rings, vertex)) {
        ids.push(id);
        break;
      }
    }
    return ids.sort()[0] ?? null;
  }

  function lineFrom(point, headingDeg) {
    const [x, y] = toVertex(point);
    const { xM, yM } = scaleAt(point.lat);
    const [dx, dy] = [
      Math.sin((headingDeg * Math.PI) / 180) / xM,
      Math.cos((headingDeg * Math.PI) / 180) / yM,
    ];
    const idAlong = (distanceM) => idAt([x + dx * distanceM, y + dy * distanceM]);
    // The ground can change only where the ray meets an edge's line or draws level with a vertex.
    const cuts = shapes
      .flatMap(({ edges }) => edges)
      .flatMap(([a, b]) => {
        const [ex, ey] = [b[0] - a[0], b[1] - a[1]];
        const [ax, ay] = [a[0] - x, a[1] - y];
        return [
          (ax * ey - ay * ex) / (dx * ey - dy * ex),
          (ax * dx + ay * dy) / (dx * dx + dy * dy),
        ];
      });
    /** Where the line last enters the ground of a step, from the step before. */
    function entryBefore(stepM) {
      const id = idAlong(stepM);
      const fromM = stepM - 25;
      const between = cuts.filter((cutM) => cutM > fromM && cutM < stepM).sort((p, q) => q - p);
      const stops = [stepM, ...between, fromM];
      const entryM = stops.find(
        (stopM, i) => stopM - stops[i + 1] > 1e-4 && idAlong((stopM + stops[i + 1]) / 2) !== id,
      );
      return entryM ?? fromM;
    }
    return { idAlong, entryBefore };
  }

  /** The faced townland, and then those beyond it. */
  function ahead(point, headingDeg, currentId = idAt(toVertex(point))) {
    if (!currentId) return [];
    const { idAlong, entryBefore } = lineFrom(point, headingDeg);
    const listed = [];
    let gapSteps = 0;
    for (let stepM = 25; stepM <= 3000; stepM += 25) {
      const id = idAlong(stepM);
      if (!id) gapSteps++;
      if (!id || id === (listed.at(-1)?.id ?? currentId)) continue;
      listed.push({ id, distanceM: entryBefore(stepM), isAcrossGap: gapSteps >= 2 });
      gapSteps = 0;
    }
    return listed;
  }

  function gap(point, headingDeg) {
    const { idAlong, entryBefore } = lineFrom(point, headingDeg);
    const steps = Array.from({ length: 120 }, (_, i) => (idAlong((i + 1) * 25) ? 'T' : '.'));
    const run = /\.{2,}|\.$/.exec(steps.join(''));
    return (
      run && { fromM: entryBefore((run.index + 1) * 25), toM: (run.index + run[0].length) * 25 }
    );
  }

  return { locate: (point) => idAt(toVertex(point)), ahead, gap };
}
