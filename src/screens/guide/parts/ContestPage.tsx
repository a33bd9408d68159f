import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contest } from '../../../../domain/catalogue/schemas';
import { Button } from '../../../components/Button';
import { Flag } from '../../../components/Flag';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { useLabels } from '../../../context/catalogue/hooks';
import { DetailPage } from './DetailPage';
import { Hero } from './Hero';
import { useLinks } from './useLinks';

interface Props {
  contest: Contest;
  subtitle?: string;
  /** Goes under the venue. */
  facts?: ReactNode;
  tabs: ReactNode;
  selectedTab: string;
  children: ReactNode;
}

/** What Contest Detail and Current Edition share: the picture, the host and the way into scoring. */
export function ContestPage({ contest, subtitle, facts, tabs, selectedTab, children }: Props) {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const labels = useLabels();
  const links = useLinks();
  const { year, hostCity, hostCountryCode } = contest;

  return (
    <DetailPage
      title={`${hostCity} ${year}`}
      subtitle={contest.cancelled ? t('outcome.cancelled') : subtitle}
      actions={
        <IconButton
          icon="account-multiple-plus-outline"
          color="room"
          label={t('contest.scoreTogether')}
          onPress={() => navigation.navigate('NewGroup', { year })}
        />
      }
      intro={
        <>
          <Hero
            photo={contest.photo}
            subject={hostCity}
            nationCode={hostCountryCode}
            artworkLabel={String(year)}
          />
          <Panel rows>
            <ListRow
              leading={<Flag code={hostCountryCode} />}
              title={contest.venue}
              subtitle={`${hostCity}, ${labels.nation(hostCountryCode)}`}
              onPress={() => links.nation(hostCountryCode)}
            />
            {facts}
          </Panel>
          {contest.cancelled && <Notice icon="calendar-remove" message={t('contest.cancelled')} />}
          <Button
            label={t('contest.score')}
            onPress={() => navigation.navigate('NewScorecard', { year })}
          />
        </>
      }
      tabs={tabs}
      selectedTab={selectedTab}
    >
      {children}
    </DetailPage>
  );
}
