import {
  clippedText,
  doubleTextSize,
  seriousAxeFindings,
  smallTargets,
} from './support/inspect.js';
import { expect, shown, tap, test } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';

const RURAL_BUS = bus('Bus Stand, Dumka 07:00 > Jama ? > Deoghar 09:30');

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test("a stand's board is typed into one field", async ({ page, server }) => {
  const { ids } = await server.seed({ routes: [RURAL_BUS] });
  await page.goto(`/bus/${ids[0]}`);
  await tap(page, 'Add more trips');
  await expect(field(page, 'Leaves Bus Stand, Dumka at')).toBeFocused();
  await page.keyboard.type('8.15, 2.30');
  await tap(page, 'Save 2 trips');
  await page.getByText('2 trips added').waitFor();
  await page.goto('/results?from=Dumka&to=Deoghar');
  await expect(shown(page, 'departure-row')).toHaveText([
    /^8:15\sAM.*10:45\sAM/,
    /^2:30\sPM.*5:00\sPM/,
  ]);
});

test('a half-filled route outlasts a reload', async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto('/add');
  await field(page, 'Time at stop 1').pressSequentially('7-30');
  await page.getByRole('switch', { name: 'Time not known, at stop 2' }).click();
  await page.reload();
  await expect(field(page, 'Time at stop 1')).toHaveValue('07:30');
  await expect(page.getByRole('switch', { name: 'Time not known, at stop 2' })).toBeChecked();
});

test("the form's offers and questions fit a small screen with large text", async ({
  page,
  server,
}) => {
  const expectUsable = async () => {
    await doubleTextSize(page);
    await expect.poll(() => seriousAxeFindings(page)).toEqual([]);
    expect([await clippedText(page), await smallTargets(page)]).toEqual([[], []]);
  };
  const { ids } = await server.seed({ routes: [RURAL_BUS] });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/add?like=${ids[0]}`);
  await page.getByLabel(/^Leaves/).fill('7');
  await expectUsable();
  await tap(page, 'Save 1 trip');
  await shown(page, 'double').waitFor();
  await expectUsable();

  await tap(page, 'Yes, vote for it');
  await shown(page, 'score').waitFor();
  await page.goto(`/add?copy=${ids[0]}`);
  await field(page, 'Time at stop 3').fill('5');
  await page.getByRole('switch', { name: 'After midnight, at stop 3' }).click();
  await expectUsable();
});
