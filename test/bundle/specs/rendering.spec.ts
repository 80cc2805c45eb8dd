import assert from 'node:assert/strict';

import { type AppDriver, launchApp } from '../AppDriver';
import { testOnPhones } from '../testOnPhones';
import { startEntry } from '../userActions';

const getOpacity = (app: AppDriver, name: string) => app.getControl('button', name).props.opacity ?? 1;

testOnPhones('a severity step dims its button during the touch, and commits once', {}, async phone => {
  const app = await launchApp(phone);
  await startEntry(app);
  const { commitCount } = app.getMetrics();
  let opacityDuringTouch: unknown;
  phone.system.eventLoop.scheduleTask(() => (opacityDuringTouch = getOpacity(app, 'Increase severity')), 1);

  await app.pressButton('Increase severity');
  assert.deepEqual([opacityDuringTouch, getOpacity(app, 'Increase severity')], [0.65, 1]);
  assert.match(app.getScreenText(), /6 of 10/);
  assert.equal(app.getMetrics().commitCount, commitCount + 1);
});

testOnPhones('a button that its own press disables stays dimmed until it is enabled', {}, async phone => {
  const app = await launchApp(phone);
  await startEntry(app);
  for (let severity = 5; severity < 10; severity++) await app.pressButton('Increase severity');
  assert.equal(getOpacity(app, 'Increase severity'), 0.45);

  await app.pressButton('Decrease severity');
  assert.equal(getOpacity(app, 'Increase severity'), 1);
});

testOnPhones('a saved form takes no touches during its closing transition', {}, async phone => {
  const app = await launchApp(phone);
  await startEntry(app);
  const { tree } = app.process;
  const { tag } = app.getControl('button', 'Save');
  const commitTree = tree.commitTree.bind(tree);
  const blockedStates: boolean[] = [];
  tree.commitTree = children => {
    commitTree(children);
    if (tree.getNode(tag))
      blockedStates.push(tree.listAncestors(tag).some(({ props }) => props.pointerEvents === 'none'));
  };

  await app.pressButton('Save');
  assert.deepEqual([blockedStates[0], blockedStates.at(-1)], [false, true]);
});
