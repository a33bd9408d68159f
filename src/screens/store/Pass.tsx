import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { TOP_SCORE } from '../../../domain/scoring';
import { Icon, type IconName } from '../../components/Icon';
import { Lamps } from '../../components/Lamps';
import { Text } from '../../components/Text';
import { colors, MAX_FIXED_FONT_SCALE, radius, space } from '../../components/theme';
import { isAdFree } from '../../context/purchases/holdings';
import { useShop, useStanding } from '../../context/purchases/hooks';

const NOTCH = 24;

const ICONS = {
  loading: 'tag-outline',
  offline: 'cloud-off-outline',
  unavailable: 'store-off-outline',
  noStore: 'cellphone',
  pending: 'timer-sand',
  confirming: 'progress-check',
  owned: 'check-decagram',
} satisfies Record<string, IconName>;

/** The unlock as a ticket. Its stub carries the price, or says how the purchase stands. */
export function Pass() {
  const { t } = useTranslation('store');
  const standing = useStanding();
  const { offer, busy } = useShop();
  const isOwned = isAdFree(standing);
  const status = isOwned ? 'owned' : standing === 'free' ? offer.status : standing;
  const isWorking = status === 'loading' || status === 'confirming' || (!isOwned && busy !== null);
  const ink = isOwned ? 'ground' : 'text';

  return (
    <View testID="pass" style={[styles.pass, isOwned && styles.owned]}>
      <View style={styles.face}>
        <View style={styles.marquee}>
          <Lamps
            size={10}
            value={status === 'pending' ? TOP_SCORE / 2 : undefined}
            motion={isWorking ? 'loop' : undefined}
          />
        </View>
        <Text
          role="heading"
          aria-level={2}
          variant="headline"
          color={ink}
          align="center"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {t('product')}
        </Text>
      </View>

      <View aria-hidden style={styles.tear}>
        <View style={styles.notch} />
        <View style={styles.perforation}>
          <Svg width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.ground}
              strokeWidth={2}
              strokeDasharray="6 6"
            />
          </Svg>
        </View>
        <View style={styles.notch} />
      </View>

      <View aria-live="polite" style={styles.stub}>
        {status !== 'ready' ? (
          <View style={styles.status}>
            <Icon name={ICONS[status]} color={isOwned ? 'ground' : 'mine'} />
            <Text variant="lead" color={ink} style={styles.statusText}>
              {t(`pass.${status}`)}
            </Text>
          </View>
        ) : (
          <>
            <Text variant="display" color="mine" align="center">
              {offer.status === 'ready' && offer.price}
            </Text>
            <Text variant="small" color="quiet" align="center">
              {t('pass.payOnce')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: { overflow: 'hidden', backgroundColor: colors.key, borderRadius: radius.xl },
  owned: { backgroundColor: colors.mine },
  face: {
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingTop: space.xl,
    paddingBottom: space.xs,
  },
  marquee: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: colors.ground,
    borderRadius: radius.round,
  },
  tear: { flexDirection: 'row', alignItems: 'center', gap: space.s, marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: NOTCH / 2, backgroundColor: colors.ground },
  perforation: { flex: 1 },
  // Every state is as high as the price, so that nothing below it moves.
  stub: {
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingBottom: space.l,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.s, maxWidth: '100%' },
  statusText: { flexShrink: 1 },
});
