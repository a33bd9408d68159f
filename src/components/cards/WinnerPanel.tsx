import { StyleSheet } from 'react-native';
import type { FormattedRow } from '../../types/results';
import { colors, type ColorName } from '../theme';
import { CanvasFlag, CanvasView } from './canvas';
import { CanvasText } from './CanvasText';
import { BODY_WIDTH } from './dimensions';
import { EntryLabel } from './EntryLabel';

const MIN_MEDIUM_HEIGHT = 380;
const MIN_LARGE_HEIGHT = 560;
const PADDING = 40;
const CONTENT_WIDTH = BODY_WIDTH - 2 * PADDING;

interface LayoutProps {
  row: FormattedRow;
  height: number;
}

function NumberText({ value, size }: { value: string | number | null; size: number }) {
  return (
    <CanvasText font="display" size={size} color="ground">
      {String(value)}
    </CanvasText>
  );
}

function SmallLayout({ row }: LayoutProps) {
  return (
    <CanvasView style={styles.row}>
      <NumberText value={row.place} size={52} />
      <CanvasFlag code={row.entry.nationCode} width={168} />
      <CanvasView style={styles.fill}>
        <EntryLabel entry={row.entry} maxWidth={410} size={60} color="ground" />
      </CanvasView>
      <NumberText value={row.score} size={80} />
    </CanvasView>
  );
}

function MediumLayout({ row, height }: LayoutProps) {
  return (
    <>
      <CanvasView style={styles.row}>
        <NumberText value={row.place} size={72} />
        <CanvasView style={styles.fill}>
          <CanvasFlag code={row.entry.nationCode} width={height * 0.54} />
        </CanvasView>
        <NumberText value={row.score} size={124} />
      </CanvasView>
      <EntryLabel entry={row.entry} maxWidth={CONTENT_WIDTH} size={height * 0.17} color="ground" />
    </>
  );
}

function LargeLayout({ row, height }: LayoutProps) {
  return (
    <>
      <CanvasView style={styles.corner}>
        <NumberText value={row.place} size={80} />
      </CanvasView>
      <CanvasView style={[styles.centered, { gap: height * 0.025, paddingTop: height * 0.04 }]}>
        <CanvasFlag code={row.entry.nationCode} width={height * 0.48} />
        <EntryLabel
          entry={row.entry}
          maxWidth={CONTENT_WIDTH}
          size={height * 0.105}
          color="ground"
          isCentered
        />
        <NumberText value={row.score} size={height * 0.16} />
      </CanvasView>
    </>
  );
}

function WinnerContent(props: LayoutProps) {
  if (props.height >= MIN_LARGE_HEIGHT) return <LargeLayout {...props} />;
  if (props.height >= MIN_MEDIUM_HEIGHT) return <MediumLayout {...props} />;
  return <SmallLayout {...props} />;
}

export function WinnerPanel({ row, height, accent }: LayoutProps & { accent: ColorName }) {
  return (
    <CanvasView style={[styles.panel, { height, backgroundColor: colors[accent] }]}>
      <WinnerContent row={row} height={height} />
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-evenly',
    paddingHorizontal: PADDING,
    paddingVertical: 16,
    borderRadius: 32,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 24 },
  fill: { flex: 1 },
  corner: { position: 'absolute', top: 24, left: PADDING },
  centered: { alignItems: 'center' },
});
