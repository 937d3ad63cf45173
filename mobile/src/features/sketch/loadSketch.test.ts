import { createSketchNotebook } from '../../../test/sketch';

test.each([
  [
    'incomplete',
    'its photo has not downloaded',
    "UPDATE attachments SET localUri = NULL WHERE kind = 'photo'",
  ],
  ['incomplete', 'its photo has no row yet', "DELETE FROM attachments WHERE kind = 'photo'"],
  ['incomplete', 'its SketchDoc has no row yet', 'DELETE FROM sketchDocs'],
  ['damaged', 'its strokes do not parse', "UPDATE sketchDocs SET strokesJson = '['"],
])('a sketch is %s if %s', async (status, _, sql) => {
  const { addSketch, database, loadTarget } = await createSketchNotebook();
  const id = await addSketch();
  await database.query(sql);
  expect(await loadTarget(id)).toMatchObject({ status });
});

test('a damaged draft does not open', async () => {
  const { startSketch, database, loadTarget } = await createSketchNotebook();
  await startSketch();
  await database.query("UPDATE sketchDrafts SET strokesJson = '['");
  expect(await loadTarget()).toEqual({ status: 'damaged', origin: 'draft' });
});
