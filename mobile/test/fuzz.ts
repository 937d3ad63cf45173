import fc from 'fast-check';
import { serializeBody } from '../src/features/editor/body';
import { buildParagraph } from './notebook';

const environment = process.env as Record<string, string | undefined>;

/** FUZZ_SEED chooses other inputs, and FUZZ_SCALE multiplies their number. */
export function getFuzzParameters(runCount: number) {
  return {
    seed: Number(environment.FUZZ_SEED ?? 1),
    numRuns: runCount * Number(environment.FUZZ_SCALE ?? 1),
  };
}

/** Has every kind of node. */
export const FORMATTED_BODY = serializeBody([
  {
    type: 'heading',
    attrs: { level: 1 },
    content: [{ type: 'text', text: 'Plan', marks: [{ type: 'bold' }] }, { type: 'hardBreak' }],
  },
  { type: 'bulletList', content: [{ type: 'listItem', content: [buildParagraph('Tiles')] }] },
  {
    type: 'taskList',
    content: [{ type: 'taskItem', attrs: { checked: true }, content: [buildParagraph('Order')] }],
  },
]);

function listValues(value: unknown): unknown[] {
  const children = typeof value === 'object' && value !== null ? Object.values(value) : [];
  return [value, ...children.flatMap(listValues)];
}

/** `json` with up to three values removed, or replaced by a random one or by another of its own. */
export function buildMutatedJsonArbitrary(json: string) {
  const values = listValues(JSON.parse(json));
  const replacement = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(...values),
    fc.constantFrom(undefined, null, '', '\0', '\ud800', '../x', 'constructor'),
    fc.constantFrom(-1, 0, Number.MIN_VALUE, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE),
  );
  return fc
    .array(fc.tuple(fc.nat(values.length - 1), replacement), { minLength: 1, maxLength: 3 })
    .map((mutations) => {
      const replacementsByIndex = new Map(mutations);
      let index = -1;
      const mutated: unknown = JSON.parse(json, (_, value: unknown) => {
        index += 1;
        return replacementsByIndex.has(index) ? replacementsByIndex.get(index) : value;
      });
      return JSON.stringify(mutated ?? null);
    });
}

/** Mostly mutations of `json`, which get past a reader's first check, and also truncated and random text. */
export function buildDamagedJsonArbitrary(json: string) {
  return fc.oneof(
    { arbitrary: buildMutatedJsonArbitrary(json), weight: 12 },
    fc.nat(json.length - 1).map((length) => json.slice(0, length)),
    fc.json(),
    fc.string({ unit: 'binary' }),
  );
}
