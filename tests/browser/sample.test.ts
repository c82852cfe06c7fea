import { browserSuite } from '../support/browserSuite';
import { FOLDERS } from '../support/folders';

const open = browserSuite(FOLDERS.sampleWeb);

test('the sample opens on Hy-Brasil under its banner, and invents nothing on real land', async () => {
  const { page, press, sees } = await open({ at: { lat: 53.01, lon: -6.33 } });
  await sees('Sample data');
  await sees(/Hy-Brasil|Tirnanog/, page.getByTestId('current-card'));
  await press('Location menu');
  await press('Use my location');
  await sees('Outside coverage');
  await press('History', 'tab');
  await sees('npm run data');
});
