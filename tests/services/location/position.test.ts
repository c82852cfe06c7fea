import { at } from '../../support/district';
import { wait } from '../../support/fakeDevice';
import { FOLDERS } from '../../support/folders';
import { NOISES } from '../../support/noise';
import { runningApp, withFakeClock } from '../../support/runningApp';

withFakeClock();

describe('the current townland', () => {
  test.each(Object.keys(NOISES))(
    'does not flicker on a boundary road, with noise %s',
    async (noise) => {
      const { device, state } = await runningApp();
      const jitter = NOISES[noise](11);
      let nearCount = 0;
      for (let northM = -150; northM < 150; northM += 1.25) {
        await device.fix(jitter(at(200, northM)), 10);
        await wait(1000);
        if (state().place.nearBoundaryWith) nearCount++;
      }
      expect(device.tick.mock.calls.length).toBeLessThanOrEqual(noise.startsWith('normal') ? 2 : 0);
      expect(nearCount).toBeGreaterThan(230);
    },
  );

  test('changes at once on a fix well beyond its accuracy, with one tick', async () => {
    const { device, current } = await runningApp();
    await device.fix(at(190, 0), 10);
    await device.fix(at(218, 0), 10);
    expect(current()).toBe('Ballylar');
    await device.fix(at(222, 0), 10);
    expect(current()).toBe('Eastfield');
    await device.fix(at(240, 0), 10);
    expect(device.tick).toHaveBeenCalledTimes(1);
  });

  test('changes after 40 s of shallow fixes, and Facing never names it meanwhile', async () => {
    const { device, current, faced } = await runningApp();
    await device.fix(at(190, 0), 10);
    device.turn(270);
    for (let second = 0; second < 40; second++) {
      await device.fix(at(204, 0), 10);
      await wait(1000);
    }
    expect([current(), faced()]).toEqual(['Ballylar', 'Westfield']);
    await device.fix(at(204, 0), 10);
    expect([current(), faced()]).toEqual(['Eastfield', 'Ballylar']);
  });

  test('is left behind on a road between two others', async () => {
    const { device, current } = await runningApp();
    await device.fix(at(200, 250), 10);
    await device.fix(at(201, 150), 10);
    expect(current()).toBe('Eastfield');
  });

  test('holds at the edge of a townland drawn over it', async () => {
    const { device, current } = await runningApp();
    await device.fix(at(160, -400), 10);
    await device.fix(at(147, -400), 10);
    expect(current()).toBe('Southfield');
    await device.fix(at(125, -400), 10);
    expect(current()).toBe('Overlay');
  });

  test('is near a boundary within the fix accuracy plus the boundary accuracy', async () => {
    const { device, state } = await runningApp();
    await device.fix(at(160, 0), 10);
    expect(state().place.nearBoundaryWith).toBeNull();
    await device.fix(at(172, 0), 10);
    expect(state().place.nearBoundaryWith.nameEn).toBe('Eastfield');
  });

  test('is updated every 5 s or 10 m', async () => {
    const { device, state } = await runningApp();
    await device.fix(at(0, 0));
    const first = state().place;
    await wait(4000);
    await device.fix(at(9, 0));
    expect(state().place).toBe(first);
    await wait(1000);
    await device.fix(at(9, 0));
    expect(state().place.position).toMatchObject(at(9, 0));
  });
});

describe('old fixes', () => {
  test('a cached first fix shows its age and gives no Facing, until a fresh one replaces it', async () => {
    const { device, state, current, banners } = await runningApp();
    device.turn(90);
    await device.fix(at(0, 0), 5, 3 * 3_600_000);
    expect([state().staleMinutes, state().facing, banners()]).toEqual([180, null, ['locating']]);
    await device.fix(at(202, 0));
    expect([current(), state().staleMinutes, banners()]).toEqual(['Eastfield', null, []]);
    expect(device.tick).not.toHaveBeenCalled();
  });

  test('when fixes stop, the age shows after two minutes and counts up', async () => {
    const { device, state } = await runningApp();
    await device.fix(at(0, 0));
    await wait(119_000);
    expect(state().staleMinutes).toBeNull();
    await wait(2000);
    expect(state().staleMinutes).toBe(2);
    await wait(180_000);
    expect(state().staleMinutes).toBe(5);
  });

  test('a cached fix never replaces a newer one', async () => {
    const { device, current } = await runningApp();
    await device.fix(at(0, 0));
    await device.fix(at(500, 0), 5, 60_000);
    expect(current()).toBe('Ballylar');
  });
});

describe('recovery with no restart', () => {
  test('after the watch errors', async () => {
    const { device, banners } = await runningApp();
    await device.fix(at(0, 0));
    const [failed] = device.positionSensor.watches;
    device.positionSensor.fail();
    expect(banners()).toEqual(['locating']);
    await wait(5000);
    expect(device.positionSensor.watches.has(failed)).toBe(false);
    await device.fix(at(0, 0));
    expect(banners()).toEqual([]);
  });

  test('after the watch dies silently', async () => {
    const { device } = await runningApp();
    const [dead] = device.positionSensor.watches;
    await wait(65_000);
    expect([device.positionSensor.watches.size, device.positionSensor.watches.has(dead)]).toEqual([
      1,
      false,
    ]);
  });

  test('after location is switched off and on', async () => {
    const { device, current, banners } = await runningApp();
    await device.fix(at(0, 0));
    device.access = 'off';
    await wait(5000);
    expect([current(), banners()]).toEqual([undefined, ['locationOff']]);
    device.access = 'precise';
    await wait(5000);
    await device.fix(at(0, 0));
    expect([current(), banners()]).toEqual(['Ballylar', []]);
  });

  test('after the permission changes while the app is away', async () => {
    const { device, banners } = await runningApp({ access: 'denied' });
    expect(banners()).toEqual(['locationOff']);
    device.setForeground(false);
    device.access = 'approximate';
    device.setForeground(true);
    await wait(0);
    await device.fix(at(0, 0), 2000);
    expect(banners()).toEqual(['approximateOnly']);
  });

  test('after a query fails', async () => {
    const { app, device, current, banners } = await runningApp();
    jest.spyOn(app.bundled, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await device.fix(at(0, 0));
    expect(banners()).toEqual(['unreadable']);
    await device.fix(at(0, 0));
    expect([current(), banners()]).toEqual(['Ballylar', []]);
  });
});

describe('gaps and neighbours', () => {
  test('on a lake: outside coverage, with the nearest townland within 3 km', async () => {
    const { device, state, banners } = await runningApp();
    await device.fix(at(770, 0));
    expect(banners()).toEqual(['outside']);
    expect(state().place.nearest).toMatchObject({
      townland: { nameEn: 'Overwater' },
      distanceM: expect.closeTo(30, 0),
      bearingDeg: expect.closeTo(90, 0),
    });
    await device.fix(at(0, -3700));
    expect(state().place.nearest).toBeNull();
  });

  test('facing across a gap names the townland beyond and marks it', async () => {
    const { device, state } = await runningApp();
    await device.fix(at(600, 0));
    device.turn(90);
    expect(state().facing).toMatchObject({
      townland: { nameEn: 'Overwater' },
      distanceM: expect.closeTo(200, 0),
      isAcrossGap: true,
    });
  });

  test('a neighbour that wraps around the walker has its arrow on the nearest shared point', async () => {
    const { device, state } = await runningApp();
    await device.fix(at(-150, 20_020));
    expect(state().neighbours).toMatchObject([
      {
        townland: { nameEn: "Kelly's Ring" },
        distanceM: expect.closeTo(50, -0.5),
        bearingDeg: expect.closeTo(270, 0),
      },
    ]);
  });
});

describe('the latest position wins', () => {
  function delayQueries(app, delayMs) {
    const { getAllAsync } = app.bundled;
    return jest.spyOn(app.bundled, 'getAllAsync').mockImplementation(async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs()));
      return getAllAsync(...args);
    });
  }

  test('over ten quick changes of set location whose answers come back in reverse', async () => {
    const { app, state } = await runningApp();
    let delayMs = 1000;
    delayQueries(app, () => (delayMs -= 50));
    const shown = new Set();
    app.location.store.subscribe(({ place }) => place && shown.add(place.current?.nameEn));
    for (let i = 9; i >= 0; i--) app.chooseLocation({ ...at(0, i * 1400), label: `${i}` });
    await wait(3000);
    expect([...shown]).toEqual(['Ballylar']);
    expect(state().simulatedLocation.label).toBe('0');
  });

  test('in a car at 120 km/h on a slow database, which is read ahead of the car', async () => {
    const { app, device, state } = await runningApp();
    delayQueries(app, () => 1500);
    for (let northM = 5100; northM < 12_900; northM += 33.3) {
      await device.fix(at(0, northM));
      if (northM > 5300) expect(state().place.position).toMatchObject(at(0, northM));
      await wait(1000);
    }
  });
});

test('the sample opens on its own island, and that position is never saved', async () => {
  const { app, current, banners } = await runningApp({ folder: FOLDERS.sample });
  expect([typeof current(), banners()]).toEqual(['string', ['simulated']]);
  expect(app.settings.store.getState().simulatedLocation).toBeNull();
});
