import { useTranslation } from 'react-i18next';
import { VIDEO_KINDS, type Entry } from '../../../../domain/catalogue/schemas';
import { videoOf } from '../../../../domain/guide/videos';
import { PlayMark } from '../../../components/guide/PlayMark';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { useCatalogue } from '../../../context/catalogue/hooks';
import { useLinks } from './useLinks';

export function EntryVideos({ entry }: { entry: Entry }) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const links = useLinks();

  return (
    <Panel rows role="group" aria-label={t('videos')}>
      {VIDEO_KINDS.map(kind => {
        const stored = Boolean(videoOf(catalogue, entry, kind));
        const title = t(`video.${kind}`);
        return (
          <ListRow
            key={kind}
            role={stored ? 'button' : 'link'}
            aria-label={`${title}, ${t(stored ? 'video.play' : 'video.find')}`}
            leading={<PlayMark stored={stored} />}
            title={title}
            subtitle={stored ? undefined : t('video.find')}
            trailing={!stored && <Icon name="open-in-new" size={18} color="quiet" />}
            onPress={() => links.video(entry, kind)}
          />
        );
      })}
    </Panel>
  );
}
