import fc from 'fast-check';
import { MINUTE_MS } from '../time';

import { RULE_OPERATORS } from './rule';
import { createRuleState, evaluateRule, type EvaluatedRule } from './ruleEvaluation';

const BASE_RULE: EvaluatedRule = {
  operator: '>',
  threshold: 70,
  holdSec: 0,
  durationMin: null,
  cooldownMin: 0,
};

const SAMPLES: Record<string, [value: number | null, isWithinActiveHours: boolean]> = {
  H: [72, true],
  L: [60, true],
  N: [null, true],
  X: [72, false],
};

/**
 * Evaluates one sample per minute: H is high, L is low, N is null and X is high outside the active hours.
 * In the result, T is a trigger, r is a continuing run and a point is idle.
 */
function replaySamples(overrides: Partial<EvaluatedRule>, samples: string) {
  const state = createRuleState();
  return [...samples]
    .map((sample, index) => {
      if (evaluateRule({ ...BASE_RULE, ...overrides }, state, index * MINUTE_MS, ...SAMPLES[sample]!)) {
        return 'T';
      }
      return state.isRunning ? 'r' : '.';
    })
    .join('');
}

describe('evaluateRule', () => {
  it.each([
    ['>', [false, false, true]],
    ['>=', [false, true, true]],
    ['<', [true, false, false]],
    ['<=', [true, true, false]],
  ] as const)('applies %s below, at and above the threshold', (operator, expected) => {
    const results = [69.9, 70, 70.1].map((value) =>
      evaluateRule({ ...BASE_RULE, operator }, createRuleState(), 0, value, true),
    );

    expect(results).toEqual(expected);
  });

  it.each(RULE_OPERATORS)('does not compare null as 0 with %s', (operator) => {
    const threshold = operator.startsWith('<') ? 1 : -1;

    expect(replaySamples({ operator, threshold }, 'NN')).toBe('..');
  });

  it.each([
    ['runs without a duration while the condition is met', {}, 'LHHHLH', '.Trr.T'],
    ['ends a run without a duration at a null value', {}, 'HHNN', 'Tr..'],
    ['ends a run without a duration with the active hours', {}, 'XHHX', '.Tr.'],
    ['triggers when the hold time has elapsed', { holdSec: 120 }, 'HHHH', '..Tr'],
    ['triggers at the first sample after the hold time', { holdSec: 121 }, 'HHHH', '...T'],
    ['restarts the hold time after a low value', { holdSec: 120 }, 'HHLHHH', '.....T'],
    ['restarts the hold time after a null value', { holdSec: 120 }, 'HHNHHH', '.....T'],
    ['counts no hold time outside the active hours', { holdSec: 120 }, 'XXHHH', '....T'],
    ['completes a duration after the condition ends', { durationMin: 3 }, 'HLLLL', 'Trr..'],
    ['completes a duration after the active hours end', { durationMin: 3 }, 'HXXXX', 'Trr..'],
    ['repeats a run at once without a cooldown', { durationMin: 2 }, 'HHHHH', 'TrTrT'],
    ['starts the cooldown when the duration ends', { durationMin: 2, cooldownMin: 3 }, 'HHHHHHH', 'Tr...Tr'],
    ['starts the cooldown when the condition ends', { cooldownMin: 2 }, 'HHHLHHH', 'Trr..Tr'],
    [
      'counts hold time during the cooldown',
      { holdSec: 120, durationMin: 1, cooldownMin: 1 },
      'HHHHH',
      '..T.T',
    ],
  ])('%s', (_title, overrides, samples, expected) => {
    expect(replaySamples(overrides, samples)).toBe(expected);
  });

  it('ends a duration between two samples', () => {
    const rule = { ...BASE_RULE, durationMin: 1 };
    const state = createRuleState();

    evaluateRule(rule, state, 0, 72, true);
    evaluateRule(rule, state, 15 * MINUTE_MS, 60, true);

    expect(state).toMatchObject({ isRunning: false, runStartMs: 0, runEndMs: MINUTE_MS });
  });
});

describe('evaluateRule properties', () => {
  const timings = fc.record({
    holdSec: fc.integer({ min: 0, max: 240 }),
    durationMin: fc.option(fc.integer({ min: 1, max: 5 })),
    cooldownMin: fc.integer({ min: 0, max: 5 }),
  });
  const sampleStrings = fc.string({ unit: fc.constantFrom(...'HHHHHHLNX'), minLength: 30, maxLength: 60 });
  const listTriggerIndexes = (result: string) => [...result.matchAll(/T/g)].map(({ index }) => index);

  it('triggers only after the condition was met for the hold time', () => {
    fc.assert(
      fc.property(timings, sampleStrings, (timing, samples) => {
        const expectedSuffix = 'H'.repeat(Math.ceil(timing.holdSec / 60) + 1);
        return listTriggerIndexes(replaySamples(timing, samples)).every((index) =>
          samples.slice(0, index + 1).endsWith(expectedSuffix),
        );
      }),
    );
  });

  it('stays idle for the cooldown between two runs', () => {
    fc.assert(
      fc.property(timings, sampleStrings, (timing, samples) => {
        const idlePeriods = [...replaySamples(timing, samples).matchAll(/(?<=[Tr])\.*(?=T)/g)];
        return idlePeriods.every(([idleSamples]) => idleSamples.length >= timing.cooldownMin);
      }),
    );
  });

  it('runs exactly while the condition is met when it has no timing', () => {
    fc.assert(
      fc.property(sampleStrings, (samples) => {
        expect(replaySamples({}, samples).replace(/[Tr]/g, 'H')).toBe(samples.replace(/[^H]/g, '.'));
      }),
    );
  });

  it('never triggers twice for a repeated sample', () => {
    fc.assert(
      fc.property(timings, sampleStrings, (timing, samples) => {
        const rule = { ...BASE_RULE, ...timing };
        const state = createRuleState();
        return [...samples].every((sample, index) => {
          evaluateRule(rule, state, index * MINUTE_MS, ...SAMPLES[sample]!);
          return !evaluateRule(rule, state, index * MINUTE_MS, ...SAMPLES[sample]!);
        });
      }),
    );
  });
});
