import assert from 'node:assert/strict';

import { launchApp } from '../AppDriver';
import { testOnPhones } from '../testOnPhones';
import { startEntry } from '../userActions';

testOnPhones('a severity step commits twice: the dimmed button, then the new value undimmed', {}, async phone => {
  const app = await launchApp(phone);
  await startEntry(app);
  const { tree } = app.process;
  const commitTree = tree.commitTree.bind(tree);
  const commits: unknown[] = [];
  tree.commitTree = children => {
    commitTree(children);
    const opacity = app.getControl('button', 'Increase severity').props.opacity ?? 1;
    commits.push([/\d+ of 10/.exec(app.getScreenText())?.[0], opacity]);
  };

  await app.pressButton('Increase severity');
  assert.deepEqual(commits, [
    ['5 of 10', 0.65],
    ['6 of 10', 1],
  ]);
});
