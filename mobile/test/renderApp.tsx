import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import type { DeviceServices } from '../src/device/DeviceServices';

/** Fake timers keep animations and store notifications inside Testing Library's `act` scopes. */
export function renderApp(services: DeviceServices) {
  jest.useFakeTimers();
  return render(<App services={services} />);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
