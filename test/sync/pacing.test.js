import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../../src/store/createStore.js';
import { subscribeScreen } from '../../src/store/pacing.js';

test('a screen follows a long replay at a pace, and its end at once', ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout'] });
  const store = createStore();
  const drawn = [];
  subscribeScreen(store, () => drawn.push(store.getState().changes.size));
  const leave = (count) =>
    store.setState({ syncing: true, changes: new Map(Array(count).fill({}).entries()) });

  [100, 99, 98].forEach(leave);
  mock.timers.tick(100);
  [97, 0].forEach(leave);
  mock.timers.tick(100);
  assert.deepEqual(drawn, [98, 0]);
});
