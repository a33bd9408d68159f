import { StyleSheet } from 'react-native';
import type { FormattedRow } from '../../types/results';
import { colors, type ColorName } from '../theme';
import { CanvasFlag, CanvasView } from './canvas';
import { CanvasText } from './CanvasText';
import { estimateTextWidth } from './fitText';

/** Lengths as multiples of `fontSize`. */
const EMS = { place: 1.6, flag: 1.8, score: 2.8, gap: 0.42, secondaryFont: 0.82, minSongWidth: 4 };

interface Props extends FormattedRow {
  width: number;
  height: number;
  /** The font size of the nation's name. */
  fontSize: number;
  accent: ColorName;
  songPosition: 'inline' | 'below' | 'none';
  /** Secondary text before the score. */
  note?: string;
  isHighlighted?: boolean;
}

/** A ranking row. The song is truncated or omitted before the nation's name shrinks. */
export function CanvasRow(props: Props) {
  const { entry, place, score, width, height, fontSize, accent, songPosition, note } = props;
  const getColor = (color: ColorName) => (props.isHighlighted ? 'ground' : color);
  const gap = fontSize * EMS.gap;
  const secondarySize = fontSize * EMS.secondaryFont;
  const noteWidth = note ? estimateTextWidth(note, 'regular', secondarySize) + gap : 0;
  const scoreWidth = score ? fontSize * EMS.score : 0;
  const labelWidth = width - fontSize * (EMS.place + EMS.flag) - scoreWidth - noteWidth - gap * 4;
  const nationWidth = estimateTextWidth(entry.nationName, 'strong', fontSize);
  const songWidths = { inline: labelWidth - nationWidth - gap, below: labelWidth, none: 0 };

  return (
    <CanvasView
      style={[
        styles.row,
        { width, height, gap, paddingRight: gap },
        props.isHighlighted
          ? { backgroundColor: colors[accent], borderRadius: gap }
          : styles.border,
      ]}
    >
      <CanvasView style={[styles.number, { width: fontSize * EMS.place }]}>
        <CanvasText font="display" size={fontSize * 0.8} color={getColor('quiet')}>
          {String(place ?? '')}
        </CanvasText>
      </CanvasView>
      <CanvasFlag code={entry.nationCode} width={fontSize * EMS.flag} />
      <CanvasView style={[styles.label, songPosition === 'inline' && [styles.inline, { gap }]]}>
        <CanvasText
          font="strong"
          size={fontSize}
          minSize={0}
          maxWidth={labelWidth}
          color={getColor('text')}
        >
          {entry.nationName}
        </CanvasText>
        {songWidths[songPosition] >= fontSize * EMS.minSongWidth && (
          <CanvasText
            size={secondarySize}
            maxWidth={songWidths[songPosition]}
            color={getColor('quiet')}
          >
            {entry.song}
          </CanvasText>
        )}
      </CanvasView>
      {note ? (
        <CanvasText size={secondarySize} color={getColor('quiet')}>
          {note}
        </CanvasText>
      ) : null}
      {score ? (
        <CanvasView style={[styles.number, { minWidth: scoreWidth }]}>
          <CanvasText font="display" size={fontSize} color={getColor(accent)}>
            {score}
          </CanvasText>
        </CanvasView>
      ) : null}
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  border: { borderBottomColor: colors.rule, borderBottomWidth: 2 },
  number: { alignItems: 'flex-end' },
  label: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'baseline' },
});
