import { useMemo, useReducer, type PropsWithChildren, type ReactNode } from 'react';

import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  /** A toast with an action, like an error, stays until it is dismissed or replaced. */
  action?: { label: string; onPress(): void };
}

/** The height that a screen's own controls take at the bottom of the window. */
interface Clearance {
  height: number;
}

interface ToastState {
  toast: Toast | null;
  clearances: Clearance[];
}

type ToastAction =
  | { type: 'show' | 'dismiss'; toast: Toast }
  | { type: 'addClearance' | 'removeClearance'; clearance: Clearance };

interface ToastControls {
  showToast(toast: Toast): void;
  dismissToast(toast: Toast): void;
  /** Returns a function that removes the clearance. */
  addClearance(height: number): () => void;
}

const [ToastStateContext, useToastState] = createRequiredContext<ToastState>('ToastStateContext');
const [ToastContext, useToast] = createRequiredContext<ToastControls>('ToastContext');
export { useToast, useToastState };

function reduceToast(state: ToastState, action: ToastAction): ToastState {
  switch (action.type) {
    case 'show':
      return { ...state, toast: action.toast };
    case 'dismiss':
      return state.toast === action.toast ? { ...state, toast: null } : state;
    case 'addClearance':
      return { ...state, clearances: [...state.clearances, action.clearance] };
    case 'removeClearance':
      return { ...state, clearances: state.clearances.filter((item) => item !== action.clearance) };
  }
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [state, dispatch] = useReducer(reduceToast, { toast: null, clearances: [] });
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (toast) => dispatch({ type: 'show', toast }),
      dismissToast: (toast) => dispatch({ type: 'dismiss', toast }),
      addClearance(height) {
        const clearance = { height };
        dispatch({ type: 'addClearance', clearance });
        return () => dispatch({ type: 'removeClearance', clearance });
      },
    }),
    [],
  );
  return (
    <ToastContext value={controls}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastContext>
  );
}
