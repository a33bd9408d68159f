import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry, VideoKind } from '../../../../domain/catalogue/schemas';
import { videoOf, videoSearchUrl } from '../../../../domain/guide/videos';
import { useCatalogue } from '../../../context/catalogue/hooks';
import { useServices } from '../../../context/hooks';
import type { StackParams } from '../../../types/navigation';

/** Where each thing in the guide leads. */
export function useLinks() {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const { device, toasts } = useServices();

  return useMemo(() => {
    // Pushed, so that Back retraces the reader's path even from one entry to another.
    const push = <Name extends keyof StackParams>(name: Name, params: StackParams[Name]) =>
      navigation.dispatch(StackActions.push(name, params));
    const website = (url: string) =>
      void device.openUrl(url).catch(() => toasts.show(t('linkFailed')));

    return {
      website,
      contest: (year: number) => push('Contest', { year }),
      nation: (code: string) => push('Nation', { code }),
      artist: (id: string) => push('Artist', { id }),
      entry: ({ id }: Entry) => push('Entry', { id }),
      /** The player if a video of that kind is stored, and otherwise a search on YouTube. */
      video(entry: Entry, kind: VideoKind) {
        const video = videoOf(catalogue, entry, kind);
        if (video) push('Video', { entryId: entry.id, videoId: video.id });
        else website(videoSearchUrl(entry, kind));
      },
    };
  }, [catalogue, device, navigation, t, toasts]);
}
