import type { DrawerRoutes } from './routes';

export type ScreenTarget = DrawerRoutes['Main'];

/** Runs when the notebook is reachable, and returns the screen to open. */
export type ScreenRequest = () => ScreenTarget | Promise<ScreenTarget>;

/** Lets an event from outside the app, such as a quick action, open a screen. */
export interface ScreenRequests {
  /** The request waits while there is no handler: at startup, behind Welcome and behind the lock. */
  enqueue: (request: ScreenRequest) => void;
  /** Returns the function that removes the handler. */
  setHandler: (handler: (request: ScreenRequest) => void) => () => void;
}

export function createScreenRequests(): ScreenRequests {
  const pendingRequests: ScreenRequest[] = [];
  let currentHandler: ((request: ScreenRequest) => void) | null = null;
  return {
    enqueue(request) {
      if (currentHandler) currentHandler(request);
      else pendingRequests.push(request);
    },
    setHandler(handler) {
      currentHandler = handler;
      for (const request of pendingRequests.splice(0)) handler(request);
      return () => {
        currentHandler = null;
      };
    },
  };
}
