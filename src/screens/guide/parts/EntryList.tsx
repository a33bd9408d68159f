import type { ReactNode } from 'react';
import type { Entry } from '../../../../domain/catalogue/schemas';
import { EntryRow } from '../../../components/EntryRow';
import { useDeferredRows } from '../../../components/useDeferredRows';
import { useLabels } from '../../../context/catalogue/hooks';
import { useLinks } from './useLinks';

interface Props {
  entries: readonly Entry[];
  numberedBy?: 'runningOrder' | 'place';
  trailing?: (entry: Entry) => ReactNode;
  onPress?: (entry: Entry) => void;
}

export function EntryList({ entries, numberedBy = 'runningOrder', trailing, onPress }: Props) {
  const labels = useLabels();
  const links = useLinks();
  const numbered = entries.some(entry => entry[numberedBy] !== null);

  return useDeferredRows(entries).map(entry => (
    <EntryRow
      key={entry.id}
      testID="entry-row"
      entry={labels.entry(entry)}
      position={numbered ? (entry[numberedBy] ?? '–') : null}
      trailing={trailing?.(entry)}
      onPress={onPress ?? links.entry}
    />
  ));
}
