import { createObservable, type Observable } from '../lib/observable';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export interface Toasts {
  visibleToast: Observable<Toast | null>;
  /** Replaces the visible toast. */
  show: (toast: Toast) => void;
  /** Hides `toast` if it is the visible one. */
  dismiss: (toast: Toast) => void;
}

export function createToasts(): Toasts {
  const visibleToast = createObservable<Toast | null>(null);
  return {
    visibleToast,
    show: visibleToast.set,
    dismiss(toast) {
      if (visibleToast.get() === toast) visibleToast.set(null);
    },
  };
}
