import { useTranslation } from 'react-i18next';
import type { Failure } from '../../../types/failure';

/** A failure's message. A limit says how long the wait is, since it can be most of an hour. */
export function useFailureText() {
  const { t } = useTranslation(['account', 'errors']);

  return ({ code, retryAfterSeconds }: Failure): string => {
    if (code !== 'rate_limited' || !retryAfterSeconds) return t(`errors:${code}`);
    return retryAfterSeconds < 60
      ? t('signIn.waitSeconds', { count: Math.ceil(retryAfterSeconds) })
      : t('signIn.waitMinutes', { count: Math.ceil(retryAfterSeconds / 60) });
  };
}
