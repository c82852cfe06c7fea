import { screen } from '@testing-library/react-native';

import { at } from '../support/district';
import { englishFinder } from '../support/english';
import { openTab, pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();

const SPOKEN = ['accessibilityLabel', 'accessibilityHint', 'aria-label', 'aria-valuetext'];
const textsOf = (node) =>
  typeof node === 'string'
    ? [node]
    : [...SPOKEN.flatMap((name) => node.props[name] ?? []), ...node.children.flatMap(textsOf)];

// The browser tests read the other screens.
test('a walk, its notification and the notices of a poor fix have no English', async () => {
  const englishIn = await englishFinder();
  const { device, fix, turn } = await renderApp({ settings: { uiLanguage: 'ga', walk: 'on' } });
  function check(text) {
    expect(screen.getAllByText(text)).not.toEqual([]);
    expect(englishIn(textsOf(screen.root))).toEqual([]);
  }
  check(/Tháinig deireadh le taifeadadh/);
  await pass(45_000);
  check(/radharc agat ar an spéir/);
  await fix(at(0, 0), 500);
  check(/Garshuíomh/);
  await turn(90, { isPoor: true });
  check('Níl an treo iontaofa');
  await pass(180_000);
  check(/nóim ó shin/);
  await press('Dún');
  await press('Roghchlár suímh');
  check('Taifead siúlóid');
  await press(/Taifead siúlóid/);
  check('Siúlóid á taifeadadh');
  await openTab('Stair');
  check('Stad');
  const [notification] = device.pocket.start.mock.lastCall;
  expect(notification.title).toBe('Siúlóid á taifeadadh');
  expect(englishIn([notification.body])).toEqual([]);
});
