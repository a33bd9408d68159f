import type { LabelledEntry } from '../../types/entry';
import type { ColorName } from '../theme';
import { CanvasView } from './canvas';
import { CanvasText } from './CanvasText';
import { fitText } from './fitText';

const MIN_FONT_SIZE = 26;

interface Props {
  entry: LabelledEntry;
  maxWidth: number;
  /** The font size of the nation's name. */
  size: number;
  color: ColorName;
  isCentered?: boolean;
}

/** Nation, song and artist on three lines. */
export function EntryLabel({ entry, maxWidth, size, color, isCentered }: Props) {
  const textProps = { maxWidth, color, minSize: MIN_FONT_SIZE };
  const songSize = fitText(entry.song, { ...textProps, font: 'strong', size: size * 0.56 }).size;
  return (
    <CanvasView style={{ alignItems: isCentered ? 'center' : 'flex-start' }}>
      <CanvasText font="strong" size={size} {...textProps}>
        {entry.nationName}
      </CanvasText>
      <CanvasText font="strong" size={songSize} {...textProps}>
        {entry.song}
      </CanvasText>
      <CanvasText size={Math.min(size * 0.5, songSize)} {...textProps}>
        {entry.artistName}
      </CanvasText>
    </CanvasView>
  );
}
