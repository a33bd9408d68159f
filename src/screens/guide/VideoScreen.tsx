import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry, Video } from '../../../domain/catalogue/schemas';
import { watchUrl } from '../../../domain/guide/videos';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Marquee } from '../../components/guide/Marquee';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { space } from '../../components/theme';
import { useCatalogue, useLabels } from '../../context/catalogue/hooks';
import { useOnline } from '../../context/hooks';
import type { ScreenProps } from '../../types/navigation';
import { EntryLinks } from './parts/EntryLinks';
import { NotFound } from './parts/NotFound';
import { Player } from './parts/Player';
import { useLinks } from './parts/useLinks';

export function VideoScreen({ route }: ScreenProps<'Video'>) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const labels = useLabels();
  const online = useOnline();

  const entry = catalogue.entry(route.params.entryId);
  const video =
    entry && catalogue.videosOfSong(entry).find(({ id }) => id === route.params.videoId);
  if (!entry || !video) return <NotFound />;

  const subtitle = `${labels.nation(entry.nationCode)} ${entry.year}`;
  return (
    <Screen padded={false} header={<Header title={t(`video.${video.kind}`)} subtitle={subtitle} />}>
      {online ? (
        <Playback key={video.providerVideoId} entry={entry} video={video} />
      ) : (
        <ErrorState offline title={t('video.offline')} message={t('video.offlineHint')} />
      )}
    </Screen>
  );
}

function Playback({ entry, video }: { entry: Entry; video: Video }) {
  const { t } = useTranslation(['guide', 'common']);
  const links = useLinks();
  // A screen under another stays mounted, and its song would play on.
  const inView = useIsFocused();
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);

  const title = video.title ?? entry.song;
  const openExternally = {
    label: t('video.open'),
    onPress: () => links.website(watchUrl(video.providerVideoId)),
  };

  if (failed) {
    return (
      <EmptyState icon="video-off-outline" title={t('video.unavailable')} action={openExternally}>
        <Button label={t('common:retry')} variant="secondary" onPress={() => setFailed(false)} />
      </EmptyState>
    );
  }
  return (
    <>
      {inView && <Player videoId={video.providerVideoId} title={title} onFailure={fail} />}
      <View style={styles.details}>
        <Marquee title={title} subtitle={entry.artistName} />
        <Button {...openExternally} variant="secondary" icon="open-in-new" />
        <EntryLinks entry={entry} includeSelf />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.xs },
});
