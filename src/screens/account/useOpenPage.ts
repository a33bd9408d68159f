import { useTranslation } from 'react-i18next';
import { useFormat } from '../../components/useFormat';
import { useServices } from '../../context/hooks';

/** Opens one of the server's own pages, in the app's language. */
export function useOpenPage() {
  const { t } = useTranslation('account');
  const { language } = useFormat();
  const { device, toasts } = useServices();

  return (page: 'terms' | 'privacy' | 'contact') => {
    device
      .openUrl(`${device.serverUrl}/${page}?lang=${language}`)
      .catch(() => toasts.show(t('settings.linkFailed')));
  };
}
