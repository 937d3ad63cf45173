import { act, screen, userEvent } from '@testing-library/react-native';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { createNotebook } from '../../../test/notebook';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openToday() {
  const { services, addPage } = await createNotebook();
  await addPage({ title: 'Stand-up' });
  renderApp(services);
  await userEvent.press(await screen.findByText('Today · Stand-up'));
  await screen.findByText('Stand-up');
  return services;
}

async function resumeNextMorning({ clock, lifecycle }: FakeServices) {
  await act(() => Promise.resolve('background' as const).then(lifecycle.emit));
  clock.setNow('2027-01-09T08:00:00');
  await act(() => Promise.resolve('active' as const).then(lifecycle.emit));
}

describe('after a night in the background', () => {
  test('a list that was left on today shows the new day', async () => {
    await resumeNextMorning(await openToday());
    expect(await screen.findByText('No notes for this day')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Saturday 9 January/ })).toBeChecked();
  });

  test('a list that was left on another date keeps it', async () => {
    const services = await openToday();
    await pressButton('Previous day');
    await resumeNextMorning(services);
    expect(await screen.findByRole('radio', { name: /^Thursday 7 January/ })).toBeChecked();
  });

  test('a list beside an open page keeps its day', async () => {
    const services = await openToday();
    await userEvent.press(screen.getByText('Stand-up'));
    await screen.findByRole('button', { name: 'More actions' });
    await resumeNextMorning(services);
    expect(await screen.findByRole('radio', { name: /^Friday 8 January/ })).toBeChecked();
  });
});
