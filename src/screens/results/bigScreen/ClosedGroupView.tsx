import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { AwardGrid } from '../../../components/cards/AwardGrid';
import { CanvasScale } from '../../../components/cards/canvas';
import { Confetti } from '../../../components/results/Confetti';
import { useSeatName } from '../../../context/groups/hooks';
import { useServices } from '../../../context/hooks';
import { useAwards, useHasSeenReveal } from '../../../context/results/hooks';
import { useReveal } from '../../../context/results/useReveal';
import { EmptyResult } from '../EmptyResult';
import { useRevealLabels } from '../reveal/useRevealLabels';
import type { ResultProps } from '../types';
import { useResultFormat } from '../useResultFormat';
import { BigScreenLayout } from './BigScreenLayout';
import { CONTENT_HEIGHT, CONTENT_WIDTH } from './dimensions';
import { RevealList } from './RevealList';
import { RevealPanel } from './RevealPanel';
import { TwoColumnBoard } from './TwoColumnBoard';

function RevealView({ room, group, result, onExit }: ResultProps & { onExit: () => void }) {
  const { t } = useTranslation('results');
  const scale = use(CanvasScale);
  const reveal = useReveal(room, group, result.ranking);
  const { statusText, nextButtonLabel } = useRevealLabels({ room, reveal });

  const actions = reveal.isFinished ? (
    <Button label={t('bigScreen.fullRanking')} variant="secondary" compact onPress={onExit} />
  ) : (
    <>
      <Button label={t('reveal.skip')} variant="quiet" compact onPress={onExit} />
      <Button
        label={nextButtonLabel}
        variant={reveal.mode === 'follower' ? 'secondary' : 'primary'}
        compact
        onPress={reveal.showNextPlace}
      />
    </>
  );
  return (
    <>
      <BigScreenLayout room={room} group={group} statusText={statusText} actions={actions}>
        <RevealPanel room={room} reveal={reveal} />
        <RevealList reveal={reveal} />
      </BigScreenLayout>
      {reveal.isFinished && reveal.currentRow && (
        <Confetti nationCode={reveal.currentRow.entry.nationCode} particleSize={26 * scale} />
      )}
    </>
  );
}

function SummaryView({ room, group, result, onReplay }: ResultProps & { onReplay: () => void }) {
  const { t } = useTranslation('results');
  const { formatAward } = useResultFormat();
  const [showsAwards, setShowsAwards] = useState(false);
  const options = { getSeatName: useSeatName(room), maxNameCount: 3 };
  const awards = useAwards(room, result).map(award => formatAward(award, options));

  const actions = (
    <>
      <Button label={t('reveal.replay')} variant="quiet" compact onPress={onReplay} />
      {awards.length > 0 && (
        <Button
          label={t(showsAwards ? 'bigScreen.fullRanking' : 'sections.awards')}
          variant="secondary"
          compact
          onPress={() => setShowsAwards(!showsAwards)}
        />
      )}
    </>
  );
  return (
    <BigScreenLayout room={room} group={group} actions={actions}>
      {showsAwards ? (
        <AwardGrid awards={awards} width={CONTENT_WIDTH} height={CONTENT_HEIGHT} maxRowCount={2} />
      ) : (
        <TwoColumnBoard room={room} group={group} width={CONTENT_WIDTH} />
      )}
    </BigScreenLayout>
  );
}

/** Shows the reveal, then the full ranking and the awards. */
export function ClosedGroupView(props: ResultProps) {
  const { room, group, result } = props;
  const { reveals } = useServices();
  const hasSeenReveal = useHasSeenReveal(group.id);
  const [showsReveal, setShowsReveal] = useState(!hasSeenReveal);

  function exitReveal() {
    reveals.markSeen(group.id);
    setShowsReveal(false);
  }

  if (result.ranking.length === 0) {
    return (
      <BigScreenLayout room={room} group={group}>
        <EmptyResult />
      </BigScreenLayout>
    );
  }
  if (showsReveal) return <RevealView {...props} onExit={exitReveal} />;
  return <SummaryView {...props} onReplay={() => setShowsReveal(true)} />;
}
