import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EntryRow } from '../../../components/EntryRow';
import { EntryList } from '../../../components/scoring/EntryList';
import { Sheet } from '../../../components/Sheet';
import type { LabelledEntry } from '../../../types/entry';

interface Props {
  entries: LabelledEntry[];
  onStage: LabelledEntry | undefined;
  onChoose: (entry: LabelledEntry | null) => void;
  onClose: () => void;
}

export function StageSheet({ entries, onStage, onChoose, onClose }: Props) {
  const { t } = useTranslation('groups');
  return (
    <Sheet
      visible
      title={t('stage.promptTitle')}
      padded={false}
      scrollable={false}
      onClose={onClose}
      footer={
        onStage && (
          <Button label={t('stage.clear')} variant="secondary" onPress={() => onChoose(null)} />
        )
      }
    >
      <EntryList selectedIndex={onStage ? entries.indexOf(onStage) : 0}>
        {entries.map(entry => (
          <EntryRow key={entry.id} entry={entry} selected={entry === onStage} onPress={onChoose} />
        ))}
      </EntryList>
    </Sheet>
  );
}
