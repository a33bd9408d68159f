import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contest } from '../../../../domain/catalogue/schemas';
import { winnersOf } from '../../../../domain/guide/songs';
import { YearRow } from '../../../components/guide/YearRow';
import { useFormat } from '../../../components/useFormat';
import { useCatalogue, useLabels } from '../../../context/catalogue/hooks';
import { useLinks } from './useLinks';

export const ContestRow = memo(function ContestRow({ contest }: { contest: Contest }) {
  const { t } = useTranslation('guide');
  const format = useFormat();
  const labels = useLabels();
  const links = useLinks();
  const winners = winnersOf(useCatalogue(), contest.year).map(labels.entry);

  function words() {
    const [winner] = winners;
    if (!winner) return { title: t(contest.cancelled ? 'outcome.cancelled' : 'contest.noWinner') };
    if (winners.length === 1) {
      return { title: winner.song, subtitle: `${winner.nationName} · ${winner.artistName}` };
    }
    return {
      title: t('contest.winners', { count: winners.length }),
      subtitle: format.list(winners.map(entry => entry.nationName)),
    };
  }

  return (
    <YearRow
      {...words()}
      year={contest.year}
      city={contest.hostCity}
      flags={winners.map(entry => entry.nationCode)}
      icon={contest.cancelled ? 'calendar-remove' : 'timer-sand'}
      onPress={() => links.contest(contest.year)}
    />
  );
});
