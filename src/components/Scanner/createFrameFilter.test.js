import {createFakeClock} from 'test/fakes/clock';
import {createFrameFilter, REPEAT_GAP_MS} from './createFrameFilter';

let clock;
let frameFilter;

/** Shows `codes` one frame each, `intervalMs` apart, and returns those that count. */
function filterFrames(codes, intervalMs) {
  return codes.filter(code => {
    clock.advance(intervalMs);
    return frameFilter.isNewScan(code);
  });
}

beforeEach(() => {
  clock = createFakeClock();
  frameFilter = createFrameFilter(clock.getTime);
});

test('a code that stays in view counts once', () => {
  expect(filterFrames(Array(100).fill('A'), 100)).toEqual(['A']);
});

test('two codes that are in view together count once each', () => {
  expect(filterFrames(['A', 'B', 'A', 'B'], 100)).toEqual(['A', 'B']);
});

test('a code counts again after it was out of view', () => {
  expect(filterFrames(['A', 'A'], REPEAT_GAP_MS)).toEqual(['A', 'A']);
});

test('a code that is still in view after a dialog does not count again', () => {
  filterFrames(['A'], 100);
  frameFilter.pause();
  clock.advance(10 * REPEAT_GAP_MS);
  frameFilter.resume();

  expect(filterFrames(['A'], 100)).toEqual([]);
});
