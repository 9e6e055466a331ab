import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/api/errors';
import { decodeMessage } from '@/domain/validation';

interface Messages {
  /** The user's text for a failure: `errors.<code>` for an AppError, or a general sentence. */
  describeError(error: unknown): string;
  /** The user's text for a zod message that was built with encodeMessage. */
  describeIssue(message: string | undefined): string | undefined;
}

export function useMessages(): Messages {
  const { t, i18n } = useTranslation();
  return {
    describeError(error) {
      if (!(error instanceof AppError)) return t('errors.unexpected');
      const key = `errors.${error.code}` as ParseKeys;
      const count = Math.ceil((error.details.retryAfterSeconds ?? 60) / 60);
      return i18n.exists(key, { count }) ? t(key, { count }) : t('errors.server_error');
    },
    describeIssue(message) {
      if (message === undefined) return undefined;
      const { key, values = {} } = decodeMessage(message);
      return t(key, { replace: values });
    },
  };
}
