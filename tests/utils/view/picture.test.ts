import { finish } from '@/utils/general/work';
import { canvasOf, PANEL_COLUMNS, TAPE_HEIGHT } from '@/utils/view/picture/canvas';
import { drawPanel, PATH_SCALE } from '@/utils/view/picture/panel';
import { namedSight, pictureOf, sightsInView, sightTapped } from '@/utils/view/picture/picture';
import { VIEW_REACH_M } from '@/utils/view/viewpoint';

import { hill, inventedLand, randomLand, rectangle } from '../../support/inventedLand';
import { seededRandom } from '../../support/random';
import { contains } from '../../support/slowGeometry';

const SIZE = { width: 390, height: 260 };
const FROM = { lat: 53.2, lon: -7.01 };
const draw = (panorama, currentId = null) =>
  finish(pictureOf(canvasOf(panorama, SIZE), currentId, ({ nameEn }) => nameEn));

describe.each([4, 5])('on random land %i', (seed) => {
  const { townlands, panorama } = randomLand(seededRandom(seed));
  const picture = draw(panorama({ townlands }));
  const { canvas, labels, slices } = picture;

  test('no name overlaps another, across north too, or leaves the picture', () => {
    expect(labels.length).toBeGreaterThan(10);
    for (const a of labels) {
      expect(a.y).toBeGreaterThanOrEqual(TAPE_HEIGHT);
      expect(a.y + a.height).toBeLessThanOrEqual(SIZE.height);
      const overlaps = (b) =>
        [-canvas.roundWidth, 0, canvas.roundWidth].some(
          (by) => a.x < b.x + by + b.width && b.x + by < a.x + a.width,
        ) &&
        a.y < b.y + b.height &&
        b.y < a.y + a.height;
      expect(labels.filter(overlaps)).toEqual([a]);
    }
  });

  test('the ground drawn at a point is the ground that a tap there names', () => {
    const paths = finish(drawPanel(canvas, 0)).townlands;
    const deep = slices
      .slice(0, PANEL_COLUMNS)
      .flat()
      .filter(({ top, bottom }) => bottom - top > 8);
    expect(deep.length).toBeGreaterThan(20);
    const wrong = deep.filter(({ townland, column, top, bottom }) => {
      const [x, y] = [column * canvas.columnWidth, (top + bottom) / 2];
      const rings = paths
        .get(townland.id)
        .split('M')
        .slice(1)
        .map((ring) =>
          ring
            .slice(0, -1)
            .split('L')
            .map((pair) => pair.split(' ').map(Number)),
        )
        .map((ring) => [...ring, ring[0]]);
      const tapped = sightTapped({ ...picture, labels: [] }, x, y);
      // Simplifying may move an upright edge by a fraction of a point.
      const isDrawn = [-0.4, 0.4].some((by) =>
        contains(rings, [(x + by) * PATH_SCALE, y * PATH_SCALE]),
      );
      return !isDrawn || tapped.townland !== townland;
    });
    expect(wrong).toEqual([]);
  });

  test('the list has every townland that is named in view', () => {
    const headingDeg = labels[0].sight.bearingDeg;
    const listed = sightsInView(picture, headingDeg).map(({ townland }) => townland);
    const named = labels.filter(({ sight }) => Math.abs(sight.bearingDeg - headingDeg) < 30);
    expect(listed).toEqual(expect.arrayContaining(named.map(({ sight }) => sight.townland)));
  });
});

describe('in a valley, with a strip of meadow before the hill to the east', () => {
  const land = inventedLand(
    FROM,
    (e, n) => 50 + hill(2500, 0, 400, 900)(e, n) + hill(-400, 0, 200, 250)(e, n),
  );
  const picture = draw(
    land.panorama({
      townlands: [
        land.townland('Home', rectangle(-3000, -3000, 500, 3000)),
        land.townland('Meadow', rectangle(500, -3000, 700, 3000)),
        land.townland('Hillside', rectangle(700, -3000, 4000, 3000)),
      ],
      summits: [land.summit('Top', [2500, 0], 'Hillside')],
    }),
    'Home',
  );

  test('the sight line names the hillside that fills it, and not the next field', () => {
    const { townland, distanceM } = namedSight(picture, null, 90);
    expect(townland.id).toBe('Hillside');
    expect(distanceM).toBeGreaterThan(1000);
    expect(distanceM).toBeLessThan(2500);
  });

  test('facing into the slope, it names the walker’s own ground', () => {
    expect(namedSight(picture, null, 270).townland.id).toBe('Home');
  });

  test('a tapped summit is named until it is turned out of view, and the sky names nothing', () => {
    const { sight, lines } = picture.labels.find((label) => label.sight.summit);
    expect(lines).toEqual(['Top 450\u00a0m']);
    const tapped = sightTapped(picture, sight.x + 5, sight.y + 5);
    expect(namedSight(picture, tapped, 110).summit.nameEn).toBe('Top');
    expect(namedSight(picture, tapped, 130).summit).toBeNull();
    expect(sightTapped(picture, 0, TAPE_HEIGHT + 1)).toBeNull();
  });
});

test('a drumlin that stands under a degree high is stretched until it reads', () => {
  const { canvas } = draw(
    inventedLand(FROM, (e, n) => 60 + hill(2000, 0, 35, 300)(e, n)).panorama(),
  );
  const skylineAt = (column) => canvas.yAt(canvas.panorama.horizons[column], VIEW_REACH_M);
  expect(skylineAt(0) - skylineAt(180)).toBeGreaterThan(30);
});
