import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Confetti } from '../../components/results/Confetti';
import { Screen } from '../../components/Screen';
import { useGroupTitle } from '../../context/groups/hooks';
import { useServices } from '../../context/hooks';
import { useReveal } from '../../context/results/useReveal';
import type { ScreenProps } from '../../types/navigation';
import { EmptyResult } from './EmptyResult';
import { ResultGate } from './ResultGate';
import { CurrentPlacePanel } from './reveal/CurrentPlacePanel';
import { RevealFooter } from './reveal/RevealFooter';
import { RevealSlotList } from './reveal/RevealSlotList';
import type { ResultProps } from './types';
import { useResultNavigation } from './useResultNavigation';

function RevealView({ room, group, result }: ResultProps) {
  const { t } = useTranslation('results');
  const { device, reveals } = useServices();
  const { openRoom } = useResultNavigation(group.id);
  const title = useGroupTitle(group);
  const reveal = useReveal(room, group, result.ranking);
  const { currentRow, isFinished } = reveal;
  const currentPlace = currentRow?.place;

  // A follower does not touch the screen during the reveal, so it would otherwise lock.
  useEffect(() => (isFinished ? undefined : device.keepAwake()), [device, isFinished]);
  useEffect(() => {
    if (currentPlace) device.hapticTap();
  }, [device, currentPlace]);

  function skipReveal() {
    reveals.markSeen(group.id);
    openRoom();
  }

  if (result.ranking.length === 0) {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyResult />
      </Screen>
    );
  }

  const headerAction = isFinished
    ? { label: t('reveal.replay'), onPress: reveal.startReplay }
    : { label: t('reveal.skip'), onPress: skipReveal };
  return (
    <>
      <Screen
        testID="reveal"
        header={
          <Header title={title} actions={<Button {...headerAction} variant="quiet" compact />} />
        }
        footer={<RevealFooter room={room} reveal={reveal} />}
      >
        <CurrentPlacePanel room={room} reveal={reveal} />
        <RevealSlotList reveal={reveal} />
      </Screen>
      {isFinished && currentRow && (
        <Confetti nationCode={currentRow.entry.nationCode} particleSize={10} />
      )}
    </>
  );
}

export function RevealScreen({ route }: ScreenProps<'Reveal'>) {
  return <ResultGate groupId={route.params.groupId} component={RevealView} />;
}
