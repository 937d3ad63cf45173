import fc from 'fast-check';
import { planReordering } from './sortOrder';

const buildRows = (sortOrders: number[]) =>
  sortOrders.map((sortOrder, index) => ({ id: `row${index}`, sortOrder }));

test('a move into a gap writes one row', () => {
  expect(planReordering(buildRows([1024, 2048, 3072]), { id: 'row2', toIndex: 1 })).toEqual([
    { id: 'row2', sortOrder: 1536 },
  ]);
});

test('a moved row ends at toIndex for any sort orders, ties included', () => {
  const sortOrders = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(sortOrders, fc.nat(), fc.nat(), (values, fromSeed, toSeed) => {
      const rows = buildRows(values.sort((first, second) => first - second));
      const reordering = { id: `row${fromSeed % rows.length}`, toIndex: toSeed % rows.length };
      const writes = planReordering(rows, reordering);
      const result = rows
        .map((row) => writes.find(({ id }) => id === row.id) ?? row)
        .sort((first, second) => first.sortOrder - second.sortOrder);
      expect(result[reordering.toIndex]?.id).toBe(reordering.id);
    }),
    { seed: 1 },
  );
});
