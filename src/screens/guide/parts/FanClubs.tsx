import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useCatalogue } from '../../../context/catalogue/hooks';
import { useLinks } from './useLinks';

const websiteLabel = (url: string) => url.replace(/^https?:\/\/(www\.)?|\/$/g, '');

export function FanClubs({ code }: { code: string }) {
  const { t } = useTranslation('guide');
  const links = useLinks();
  const clubs = useCatalogue().fanClubsOf(code);
  const icon = 'account-group-outline';
  if (clubs.length === 0) return <EmptyState icon={icon} title={t('nation.noFanClubs')} />;

  return clubs.map(({ id, name, url }) =>
    url ? (
      <ListRow
        key={id}
        ruled
        role="link"
        icon={icon}
        title={name}
        subtitle={websiteLabel(url)}
        trailing={<Icon name="open-in-new" size={18} color="quiet" />}
        onPress={() => links.website(url)}
      />
    ) : (
      <ListRow key={id} ruled icon={icon} title={name} subtitle={t('nation.noWebsite')} />
    ),
  );
}
