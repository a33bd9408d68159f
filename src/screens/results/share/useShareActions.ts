import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/hooks';
import type { ShareOutcome } from '../../../types/device';

/** Runs one share action at a time. A toast reports a failure, a download or a clipboard write. */
export function useShareActions() {
  const { t } = useTranslation('results');
  const { device, toasts } = useServices();
  const { sharing } = device;
  const isRunning = useRef(false);

  async function runAction(action: () => Promise<ShareOutcome>) {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const outcome = await action();
      if (outcome === 'saved' || outcome === 'copied') toasts.show(t(`share.${outcome}`));
    } catch {
      toasts.show(t('share.failed'));
    }
    isRunning.current = false;
  }

  return {
    shareImage: (uri: string, fileName: string) =>
      void runAction(() => sharing.shareImage({ uri, fileName })),
    shareCsv: (text: string, fileName: string) =>
      void runAction(() => sharing.shareCsv({ text, fileName })),
    shareText: (text: string) => void runAction(() => sharing.shareText(text)),
    copyText: (text: string) => void runAction(() => sharing.copyText(text).then(() => 'copied')),
  };
}
