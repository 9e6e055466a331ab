import {
  createContext,
  use,
  useMemo,
  useReducer,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  /** A toast with an action, like an error, stays until it is dismissed or replaced. */
  action?: { label: string; onPress(): void };
}

type ToastAction = { type: 'show'; toast: Toast } | { type: 'dismiss'; toast: Toast };

interface ToastControls {
  showToast(toast: Toast): void;
  dismissToast(toast: Toast): void;
}

const CurrentToastContext = createContext<Toast | null>(null);
const [ToastContext, useToast] = createRequiredContext<ToastControls>('ToastContext');
export { useToast };

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}

function reduceToast(current: Toast | null, action: ToastAction): Toast | null {
  if (action.type === 'show') return action.toast;
  return current === action.toast ? null : current;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [current, dispatch] = useReducer(reduceToast, null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (toast) => dispatch({ type: 'show', toast }),
      dismissToast: (toast) => dispatch({ type: 'dismiss', toast }),
    }),
    [],
  );
  return (
    <ToastContext value={controls}>
      <CurrentToastContext value={current}>{children}</CurrentToastContext>
    </ToastContext>
  );
}
