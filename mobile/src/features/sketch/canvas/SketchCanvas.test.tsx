import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Path } from 'react-native-svg';
import { buildStroke, createSketchNotebook, PEN } from '../../../../test/sketch';
import { i18n } from '../../../i18n/i18n';
import { useToolState } from '../editor/useToolState';
import type { SketchSession } from '../SketchSession';
import { SketchCanvas } from './SketchCanvas';
import { SketchPicture } from './SketchPicture';

function Canvas({ session }: { session: SketchSession }) {
  const toolState = useToolState(session.model);
  return (
    <I18nextProvider i18n={i18n}>
      <SketchCanvas
        session={session}
        toolState={toolState}
        scale={0.5}
        onEditLabel={jest.fn()}
        onTooLarge={jest.fn()}
      />
    </I18nextProvider>
  );
}

/** A component gets a new props object each time that its parent renders. */
function listRenderedProps() {
  return [screen.UNSAFE_getByType(SketchPicture), ...screen.UNSAFE_getAllByType(Path)].map(
    ({ props }): unknown => props,
  );
}

test('a touch event on 2,000 strokes re-renders only the current stroke', async () => {
  const session = await (await createSketchNotebook()).openSession();
  const strokes = Array.from({ length: 2000 }, (_, index) => buildStroke(index / 2));
  session.model.applyEdit((doc) => ({ ...doc, strokes }));
  session.model.beginStroke(PEN, [0, 0]);
  render(<Canvas session={session} />);
  const previousProps = new Set(listRenderedProps());

  act(() => session.model.continueGesture([50, 50]));

  expect(listRenderedProps().filter((props) => !previousProps.has(props))).toHaveLength(1);
});

test('the Move down action moves a photo without a drag', async () => {
  const session = await (await createSketchNotebook()).startSketch();
  render(<Canvas session={session} />);

  fireEvent(screen.getByRole('button', { name: 'Photo 1' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'common.moveDown' },
  });

  expect(session.model.getDoc().images).toMatchObject([{ x: 100, y: 530 }]);
});
