import { EntryList } from '../../../components/scoring/EntryList';
import { ScoreRow } from './ScoreRow';
import type { Selection } from './selection';

export function RunningOrder({ card, lineUp, selected, onSelect }: Selection) {
  return (
    <EntryList testID="running-order" selectedIndex={lineUp.indexOf(selected)}>
      {lineUp.map(entry => (
        <ScoreRow
          key={entry.id}
          cardId={card.id}
          entry={entry}
          selected={entry === selected}
          onPress={onSelect}
        />
      ))}
    </EntryList>
  );
}
