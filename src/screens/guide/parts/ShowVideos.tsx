import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../../../../domain/catalogue/schemas';
import { anyVideoOf } from '../../../../domain/guide/videos';
import { PlayMark } from '../../../components/guide/PlayMark';
import { Section } from '../../../components/Section';
import { space } from '../../../components/theme';
import { useCatalogue } from '../../../context/catalogue/hooks';
import { EntryList } from './EntryList';
import { useLinks } from './useLinks';

/** A show's videos: first those that play here, then the songs to look for on YouTube. */
export function ShowVideos({ entries }: { entries: readonly Entry[] }) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const links = useLinks();
  const stored = entries.filter(entry => anyVideoOf(catalogue, entry));
  const missing = entries.filter(entry => !stored.includes(entry));
  const open = (entry: Entry) =>
    links.video(entry, anyVideoOf(catalogue, entry)?.kind ?? 'performance');

  return (
    <View style={styles.lists}>
      {stored.length > 0 && (
        <View>
          <EntryList entries={stored} trailing={() => <PlayMark stored />} onPress={open} />
        </View>
      )}
      {missing.length > 0 && (
        <Section title={t('video.find')} inset>
          <View>
            <EntryList
              entries={missing}
              trailing={() => <PlayMark stored={false} />}
              onPress={open}
            />
          </View>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lists: { gap: space.l },
});
