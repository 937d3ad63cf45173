import { createObservable, type Observable } from '../lib/observable';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export interface Toasts {
  visibleToast: Observable<Toast | null>;
  /** The focused screen's bottom controls, which a toast must not cover. Set by ToastAnchor. */
  anchor: Observable<{ height: number } | null>;
  /** Replaces the visible toast. */
  show: (toast: Toast) => void;
  /** Hides `toast` if it is the visible one. */
  dismiss: (toast: Toast) => void;
}

export function createToasts(): Toasts {
  const visibleToast = createObservable<Toast | null>(null);
  return {
    visibleToast,
    anchor: createObservable<{ height: number } | null>(null),
    show: visibleToast.set,
    dismiss(toast) {
      if (visibleToast.get() === toast) visibleToast.set(null);
    },
  };
}
