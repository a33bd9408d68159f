import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH, noteSchema } from '../../../../domain/scorecards/schemas';
import { TextSheet } from '../../../components/forms/TextSheet';
import { ScorePad } from '../../../components/ScorePad';
import { useServices } from '../../../context/hooks';
import { useScore } from '../../../context/scorecards/hooks';
import type { Selection } from './selection';

export function EditorPad({ card, lineUp, selected, onSelect }: Selection) {
  const { t } = useTranslation('scorecards');
  const { scorecards, device } = useServices();
  const score = useScore(card.id, selected.id);
  const [isNoting, setIsNoting] = useState(false);
  const previous = lineUp[lineUp.indexOf(selected) - 1];
  const next = lineUp[lineUp.indexOf(selected) + 1];

  return (
    <>
      <ScorePad
        entry={selected}
        value={score?.value}
        hasNote={Boolean(score?.note)}
        onScore={value => void scorecards.score(card, selected.id, value)}
        onHaptic={device.hapticTap}
        onPrevious={previous && (() => onSelect(previous))}
        onNext={next && (() => onSelect(next))}
        onNote={() => setIsNoting(true)}
      />
      {isNoting && (
        <TextSheet
          title={selected.nationName}
          subtitle={`${selected.song} · ${selected.artistName}`}
          field={{ label: t('note.label'), placeholder: t('note.placeholder'), multiline: true }}
          initialText={score?.note ?? ''}
          schema={noteSchema}
          maxLength={MAX_NOTE_LENGTH}
          onSave={async note =>
            (await scorecards.note(card, selected.id, note)) ? null : { code: 'storage' }
          }
          onClose={() => setIsNoting(false)}
        />
      )}
    </>
  );
}
