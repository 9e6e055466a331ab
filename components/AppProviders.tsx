import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Adapters } from '@/adapters';
import { AdaptersContext } from '@/context/AdaptersContext';
import { FormatProvider } from '@/context/FormatContext';
import { SessionContext } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { ToastProvider } from '@/context/ToastContext';
import { i18n } from '@/locales';
import type { SessionService } from '@/services/session/sessionService';

type Props = PropsWithChildren<{ adapters: Adapters; session: SessionService }>;

export function AppProviders({ adapters, session, children }: Props): ReactNode {
  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);

  return (
    <AdaptersContext value={adapters}>
      <SessionContext value={session}>
        <I18nextProvider i18n={i18n}>
          <FormatProvider>
            <ThemeProvider>
              <ToastProvider>{children}</ToastProvider>
            </ThemeProvider>
          </FormatProvider>
        </I18nextProvider>
      </SessionContext>
    </AdaptersContext>
  );
}
