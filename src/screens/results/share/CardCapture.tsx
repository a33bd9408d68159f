import { useEffect, useEffectEvent, useRef, useState, type ComponentRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { CanvasScale } from '../../../components/cards/canvas';
import { Card } from '../../../components/cards/Card';
import { CARD_DIMENSIONS } from '../../../components/cards/dimensions';
import { colors } from '../../../components/theme';
import { useServices } from '../../../context/hooks';
import type { CardContent, CardSize } from '../../../types/results';

export type CaptureState =
  { status: 'pending' } | { status: 'failed' } | { status: 'ready'; uri: string };

interface Props {
  card: CardContent;
  size: CardSize;
  /** Called once per mount. */
  onComplete: (state: CaptureState) => void;
}

/** Lays out `card` with one device pixel per canvas pixel, and captures it as a PNG. */
export function CardCapture({ card, size, onComplete }: Props) {
  const { sharing } = useServices().device;
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const reportState = useEffectEvent(onComplete);
  const { width, height } = CARD_DIMENSIONS[size];
  const scale = 1 / PixelRatio.get();

  useEffect(() => {
    if (!hasLayout || !viewRef.current) return;
    let isMounted = true;
    sharing.capture(viewRef.current, CARD_DIMENSIONS[size]).then(
      uri => isMounted && reportState({ status: 'ready', uri }),
      () => isMounted && reportState({ status: 'failed' }),
    );
    return () => {
      isMounted = false;
    };
  }, [hasLayout, sharing, size]);

  return (
    <View
      ref={viewRef}
      aria-hidden
      testID="card-capture"
      collapsable={false}
      onLayout={() => setHasLayout(true)}
      style={[styles.container, { width: width * scale, height: height * scale }]}
    >
      <CanvasScale value={scale}>
        <Card card={card} size={size} />
      </CanvasScale>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, backgroundColor: colors.ground },
});
