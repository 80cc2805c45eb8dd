import { openApp, reloadApp, setClock } from './support/app';
import { expect, test } from './support/fixtures';
import { startTapCount } from './support/tapCount';

const THUMB_SIZE = 20;
const SEVERITIES = { Breathlessness: 3, Cough: 4, 'Dry eyes': 2, Fatigue: 7, 'Joint pain': 6, Rash: 1 };

test.use({ viewport: { width: 360, height: 640 } });

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function tapSeverity(page, symptomName, severity) {
  const slider = page.getByRole('slider', { name: `Severity, ${symptomName}` });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: THUMB_SIZE / 2 + ((width - THUMB_SIZE) * severity) / 10, y: height / 2 } });
}

/** Opens "Log my day", runs `fillForm`, saves, expects Today to show `severities`, and returns the number of taps. */
async function countDayLogTaps(page, severities, fillForm = async () => {}) {
  const summary = [...Object.entries(severities).map(rating => rating.join(' ')), 'mMRC 1'].join(' · ');
  const getTapCount = await startTapCount(page);
  await getButton(page, 'Log my day').click();
  await fillForm();
  await expect(page.getByText(summary)).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(page.getByText('At its worst today')).toHaveCount(0);
  await expect(page.getByText(summary)).toBeInViewport({ ratio: 1 });
  return getTapCount();
}

test('Log my day takes 17 taps for a first day of six, 2 for an unchanged day and one more per change', async ({
  page,
}) => {
  await openApp(page, { sample: 0 });
  const firstTapCount = await countDayLogTaps(page, SEVERITIES, async () => {
    await getButton(page, 'Add symptoms').click();
    for (const name of Object.keys(SEVERITIES)) await page.getByRole('checkbox', { name, exact: true }).click();
    await getButton(page, 'Done').click();
    for (const [name, severity] of Object.entries(SEVERITIES)) await tapSeverity(page, name, severity);
    await page.getByRole('radio', { name: 'Grade 1' }).click();
  });
  expect(firstTapCount).toBe(17);

  await setClock(page, '2027-01-08T20:00:00Z');
  await reloadApp(page);
  expect(await countDayLogTaps(page, SEVERITIES)).toBe(2);

  await setClock(page, '2027-01-09T20:00:00Z');
  await reloadApp(page);
  const changedTapCount = await countDayLogTaps(page, { ...SEVERITIES, Cough: 8, 'Joint pain': 0 }, async () => {
    await tapSeverity(page, 'Cough', 8);
    await tapSeverity(page, 'Joint pain', 0);
  });
  expect(changedTapCount).toBe(4);
});

test('Today at 360 × 640 shows its buttons, seven days and "Log again" before and after a day log', async ({
  page,
}) => {
  await openApp(page, { sample: 500 });
  const actions = page
    .getByRole('button', { name: /^(Log symptom|FSS check-in|Confirm steroid dose|Log my day|Log again: )/ })
    .or(page.getByRole('group', { name: 'Last seven days' }).getByRole('button'));
  async function expectActionsInViewport() {
    await expect(actions).toHaveCount(15);
    for (const action of await actions.all()) await expect(action).toBeInViewport({ ratio: 1 });
  }

  await expectActionsInViewport();
  await getButton(page, 'Log my day').click();
  await page.getByRole('radio', { name: 'Missed work or plans' }).click();
  await page.getByRole('radio', { name: '3', exact: true }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Log my day, .*Missed work or plans$/ })).toBeVisible();
  await expectActionsInViewport();
});
