import type { DeviceServices } from '../../device/DeviceServices';
import type { ScreenRequests } from '../../navigation/screenRequests';

/** Opens a Share-in screen for each share, once the notebook is reachable. Returns the stop function. */
export function startShareIn(
  { shareIntents, idGenerator }: Pick<DeviceServices, 'shareIntents' | 'idGenerator'>,
  screenRequests: ScreenRequests,
): () => void {
  return shareIntents.subscribe((content) =>
    screenRequests.enqueue(() => ({
      screen: 'ShareIn',
      params: { shareId: idGenerator.generateId(), content },
    })),
  );
}
