import { StyleSheet } from 'react-native';
import { NationPattern } from '../results/NationPattern';
import { CanvasView } from './canvas';

/** The pattern of `nationCode` and its mirror image, along the bottom edge of a card. */
export function FooterPattern({ height, nationCode }: { height: number; nationCode?: string }) {
  return (
    <CanvasView style={[styles.container, { height }]}>
      <CanvasView style={[styles.half, styles.mirrored]}>
        <NationPattern nationCode={nationCode} />
      </CanvasView>
      <CanvasView style={styles.half}>
        <NationPattern nationCode={nationCode} />
      </CanvasView>
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, flexDirection: 'row' },
  half: { flex: 1, overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
