import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CardContent } from '../../types/results';
import { LampRing } from '../LampRing';
import { CanvasScale, CanvasView } from './canvas';
import { CanvasText } from './CanvasText';
import { BODY_WIDTH } from './dimensions';

export function EmptyBody({ card }: { card: CardContent }) {
  const { t } = useTranslation('results');
  return (
    <CanvasView style={styles.body}>
      <LampRing size={480 * use(CanvasScale)}>
        <CanvasText font="display" size={190} color={card.accent}>
          0
        </CanvasText>
      </LampRing>
      <CanvasView style={styles.message}>
        <CanvasText font="display" size={80} minSize={40} maxWidth={BODY_WIDTH}>
          {t('emptyTitle')}
        </CanvasText>
        <CanvasText size={42} minSize={28} maxWidth={BODY_WIDTH} color="quiet">
          {t('card.noScores')}
        </CanvasText>
      </CanvasView>
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', gap: 56 },
  message: { alignItems: 'center', gap: 8 },
});
