import { browserSuite } from '../support/browserSuite';
import { at } from '../support/district';
import { englishFinder } from '../support/english';

const open = browserSuite();
let englishIn;
beforeAll(async () => void (englishIn = await englishFinder()));

/** All that is shown or spoken. Diagnostics' report is left out, being English on purpose. */
const textsOf = (page) =>
  page.evaluate(() => [
    document.title,
    ...[...document.querySelectorAll('body :not(script, noscript, [data-testid=diagnostics])')]
      .flatMap((element) => [
        ...[...element.childNodes].map((node) => node.nodeValue),
        ...['aria-label', 'aria-valuetext', 'aria-roledescription', 'placeholder', 'title'].map(
          (name) => element.getAttribute(name),
        ),
      ])
      .filter(Boolean),
  ]);

/** The smallest phone, set to Irish. `check` waits for a text, then reads the whole page. */
async function openInIrish({ showsTour, ...options } = {}) {
  const viewport = { width: 320, height: 568 };
  const phone = await open({ locale: 'ga-IE', viewport, isFirstLaunch: true, ...options });
  const { page, press, sees } = phone;
  if (!showsTour) await press('Léim thairis');
  return {
    ...phone,
    shown: (testId) => page.getByTestId(testId).filter({ visible: true }).first(),
    inSheet: (name) => page.getByRole('dialog').getByRole('button', { name }).last().click(),
    async check(text, within) {
      await sees(text, within);
      expect(englishIn(await textsOf(page))).toEqual([]);
    },
  };
}

test('the same reading finds English where there is some', async () => {
  const { page, face, sees } = await open({ at: at(0, 0) });
  await face(90);
  await sees(/^N$/);
  expect(englishIn(await textsOf(page))).toEqual(
    expect.arrayContaining(['Townland Compass', 'You are in', 'Location menu', 'Co. Laois', 'N']),
  );
  const mixed = ['Gar don teorainn: Westfield', '90° E', 'Monday 21 Meitheamh', ' — big'];
  expect(englishIn([...mixed, 'Westfield', 'Gar don teorainn: Eastfield'])).toEqual(mixed);
});

test('the tour, and the page’s language and title', async () => {
  const { page, press, sees, check } = await openInIrish({ showsTour: true });
  const pageIs = () => page.evaluate('[document.documentElement.lang, document.title]');
  await check('1 as 3');
  expect(await pageIs()).toEqual(['ga', 'Compás na mBailte Fearainn']);
  await press('Ar aghaidh');
  await check('2 as 3');
  await press('Ar aghaidh');
  await check('3 as 3');
  await press('Lean ort');
  await check('Suíomh múchta');
  await press('Socruithe', 'tab');
  await press('English', 'radio');
  await sees('Interface language');
  expect(await pageIs()).toEqual(['en', 'Townland Compass']);
});

test('the Compass, its notices, help and menu', async () => {
  const { page, press, face, moveTo, inSheet, check } = await openInIrish({ at: at(-297, 0) });
  await check('Comharsana');
  await face(45);
  await check('Gar don teorainn: An Mhóin Mhór');
  await check('45° OT');
  await check('Tá tú anseo anois: An Baile Láir (Ballylar)', page.getByRole('log'));
  await press('Zúmáil amach');
  await check('Uath');
  await press('Cabhair leis an gcompás');
  await check('Dírigh an fón');
  await inSheet('Dún');
  await moveTo(at(400, 0));
  await face(90);
  await check('Thar uisce');
  await moveTo(at(750, 0));
  await check('Lasmuigh de na bailte fearainn');
  await press('Roghchlár suímh');
  await check('Mód compáis');
});

test('the View and its list', async () => {
  const { press, face, shown, check } = await openInIrish({ at: at(0, 0) });
  await face(0);
  await press(/^Radharc$/);
  await check('An Sliabh Ard', shown('view'));
  await check('I do radharc');
  await press('Liostaigh a bhfuil le feiceáil');
  await check('Mullach: An Sliabh Ard');
});

test('Set location, a refusal, and the banner that names the choice', async () => {
  const { page, press, face, shown, inSheet, check } = await openInIrish();
  await press('Socraigh suíomh…');
  await check('Bailte contae');
  await page.getByRole('textbox').fill('-7.3, 53.034');
  await press('Sábháil');
  await check('droim ar ais');
  await page.getByRole('textbox').fill('53.034, -7.3');
  await check('An Baile Láir', shown('preview'));
  await press('Port Laoise');
  await check('Suíomh ionsamhlaithe');
  await face(90);
  await press('Cas ar dheis');
  await check('Lean an fón');
  await press('Roghchlár suímh');
  await inSheet('Socraigh suíomh…');
  await press('Aimsigh baile fearainn de réir ainm');
  await page.getByRole('textbox').last().fill('westfield');
  await shown('match').click();
  await check('An Mhóin Mhór', shown('notices'));
});

test('the Map, Search, Detail and the guide', async () => {
  const { page, press, shown, check } = await openInIrish({ at: at(0, 0) });
  await press('Léarscáil', 'tab');
  await shown('map-drawn').waitFor();
  await check('Tá tú anseo: An Baile Láir');
  await press('Cuardach');
  await check('Clóscríobh ainm');
  for (const [typed, answer] of [
    ['zzzz', 'Níl an t-ainm sin ar aon áit'],
    ['glebe, zzzz', 'fágadh ar lár é'],
    ['abbeyvale', 'Sráidbhaile anseo: Gleann na Mainistreach'],
    ['53.034, -7.3', 'Tá an pointe anseo'],
    ['westfeld', 'Litriú cosúil'],
  ]) {
    await page.getByRole('textbox').fill(typed);
    await check(answer);
  }
  await shown('match').click();
  await check('An Mhóin Mhór, Baile fearainn', page.getByRole('log'));
  await press('Sonraí');
  await check('Focail san ainm Gaeilge');
  await press('Gach baile fearainn sa pharóiste');
  await check('An Baile Láir', shown('part'));
  await press('Ar ais');
  await press('Treoraigh ann mé');
  await check('Líne dhíreach í');
});

test('History, with a visit shared, deleted and put back, and its sheets', async () => {
  const { page, press, shown, inSheet, check } = await openInIrish({
    at: at(0, 0),
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    prepare: (phone) => phone.page.clock.install(),
  });
  await check('An Baile Láir');
  await press('Stair', 'tab');
  await check('Níor thug tú cuairt');
  await page.clock.runFor(31_000);
  await check('An Baile Láir', shown('visit'));
  await press('Comhroinn bailte fearainn an lae');
  await check('Cóipeáilte');
  expect(englishIn([await page.evaluate('navigator.clipboard.readText()')])).toEqual([]);
  await press('Scrios an chuairt: An Baile Láir');
  await check('Scriosta: An Baile Láir');
  await press('Cealaigh');
  await check('An Baile Láir', shown('visit'));
  await press('Glan an stair');
  await check('An stair ar fad a ghlanadh?');
  await inSheet('Cuir ar ceal');
  await press('Sábháil nó athchóirigh');
  await check('Is ar an ngléas seo amháin');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), inSheet(/^Athchóirigh$/)]);
  await chooser.setFiles({ name: 'x.csv', mimeType: 'text/csv', buffer: Buffer.from('x') });
  await check('Níor athraíodh aon rud');
});

test('Settings, with the offline copy, the credits, Diagnostics, privacy and the tour', async () => {
  const { press, inSheet, check } = await openInIrish({ at: at(0, 0), hasServiceWorker: true });
  await check('Réidh le húsáid as líne');
  await press('Socruithe', 'tab');
  await check('Foinsí na sonraí');
  await press('Diagnóisic');
  await check('Staid na mbraiteoirí');
  await inSheet('Dún');
  await press('Polasaí príobháideachais');
  await check('Ní bhailítear aon rud');
  await inSheet('Dún');
  await press('Féach ar an réamhrá arís');
  await check('1 as 3');
});
