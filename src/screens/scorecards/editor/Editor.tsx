import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { entryToScoreNext } from '../../../../domain/scorecards/scorecard';
import { Screen } from '../../../components/Screen';
import { Tabs } from '../../../components/Tabs';
import { useLineUp } from '../../../context/catalogue/hooks';
import { useServices } from '../../../context/hooks';
import type { CardRef } from '../../../context/scorecards/scorecards';
import type { LabelledEntry } from '../../../types/entry';
import { EditorHeader } from './EditorHeader';
import { EditorPad } from './EditorPad';
import { Ranking } from './Ranking';
import { RunningOrder } from './RunningOrder';
import { TopThree } from './TopThree';

const VIEWS = ['runningOrder', 'ranking'] as const;

/** Subscribes to no score itself, so that a tap draws only its row, the pad and the ranking. */
export function Editor({ id, showId }: CardRef) {
  const { t } = useTranslation('scorecards');
  const { scorecards } = useServices();
  const card = useMemo(() => ({ id, showId }), [id, showId]);
  const lineUp = useLineUp(showId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('runningOrder');
  const [selectedId, setSelectedId] = useState(
    () => entryToScoreNext(lineUp, scorecards.store.getState()[id])?.id,
  );
  const select = useCallback((entry: LabelledEntry) => setSelectedId(entry.id), []);
  // The selected entry can be withdrawn while the editor is open.
  const selected = lineUp.find(entry => entry.id === selectedId) ?? lineUp[0];
  if (!selected) return null;

  const listProps = { card, lineUp, selected, onSelect: select };
  return (
    <Screen
      variant="fixed"
      testID="scorecard-editor"
      header={
        <>
          <EditorHeader card={card} lineUp={lineUp} />
          <Tabs
            options={VIEWS.map(value => ({ value, label: t(`editor.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {view === 'runningOrder' && <TopThree id={id} lineUp={lineUp} />}
        </>
      }
      dock={<EditorPad {...listProps} />}
    >
      {view === 'runningOrder' ? <RunningOrder {...listProps} /> : <Ranking {...listProps} />}
    </Screen>
  );
}
