import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOP_TEN_LENGTH } from '../../../domain/results/ranking';
import type { CardContent, CardSize } from '../../types/results';
import { colors } from '../theme';
import { AwardGrid } from './AwardGrid';
import { CanvasView } from './canvas';
import { CanvasText } from './CanvasText';
import { BODY_WIDTH, CARD_DIMENSIONS, HORIZONTAL_MARGIN, type CardBodyProps } from './dimensions';
import { EmptyBody } from './EmptyBody';
import { FooterPattern } from './FooterPattern';
import { Logo } from './Logo';
import { RankingBody } from './RankingBody';
import { TopTenBody } from './TopTenBody';

/** Social apps overlay their controls on the top and bottom of a story. */
const TOP_PADDING = { post: 36, story: 170 };
const BOTTOM_PADDING = 44;
const PATTERN_GAP = 14;
const HEIGHTS = { header: 146, title: 80, jurorNames: 56, footer: 70 };
const CAPTION_WIDTH = 570;

/** A post has space for the decorative pattern only below a top ten. */
function getPatternHeight(card: CardContent, size: CardSize): number {
  if (size === 'story') return 220;
  return card.awards.length === 0 && card.rows.length <= TOP_TEN_LENGTH ? 110 : 0;
}

function CardBody({ card, height }: CardBodyProps) {
  if (card.awards.length > 0) {
    return <AwardGrid awards={card.awards} width={BODY_WIDTH} height={height} maxRowCount={3} />;
  }
  if (card.rows.length === 0) return <EmptyBody card={card} />;
  if (card.rows.length <= TOP_TEN_LENGTH) return <TopTenBody card={card} height={height} />;
  return <RankingBody card={card} height={height} />;
}

export function Card({ card, size }: { card: CardContent; size: CardSize }) {
  const { t } = useTranslation('results');
  const patternHeight = getPatternHeight(card, size);
  const paddingTop = TOP_PADDING[size];
  const paddingBottom = Math.max(patternHeight + PATTERN_GAP, BOTTOM_PADDING);
  const reservedHeight = sum([
    paddingTop,
    HEIGHTS.header,
    card.title ? HEIGHTS.title : 0,
    card.jurorNames ? HEIGHTS.jurorNames : 0,
    HEIGHTS.footer,
    paddingBottom,
  ]);

  return (
    <CanvasView style={[styles.card, CARD_DIMENSIONS[size], { paddingTop, paddingBottom }]}>
      <CanvasView style={[styles.row, styles.header]}>
        <CanvasText font="display" size={100}>
          {card.year}
        </CanvasText>
        <CanvasView style={styles.captions}>
          <CanvasText font="strong" size={44} minSize={30} maxWidth={CAPTION_WIDTH}>
            {card.showName}
          </CanvasText>
          <CanvasText size={34} minSize={24} maxWidth={CAPTION_WIDTH} color="quiet">
            {card.caption}
          </CanvasText>
        </CanvasView>
      </CanvasView>
      {card.title ? (
        <CanvasView style={styles.title}>
          <CanvasText
            font="strong"
            size={52}
            minSize={18}
            maxWidth={BODY_WIDTH}
            color={card.accent}
          >
            {card.title}
          </CanvasText>
        </CanvasView>
      ) : null}
      <CanvasView style={styles.body}>
        <CardBody card={card} height={CARD_DIMENSIONS[size].height - reservedHeight} />
      </CanvasView>
      {card.jurorNames ? (
        <CanvasView style={styles.jurorNames}>
          <CanvasText size={30} minSize={20} maxWidth={BODY_WIDTH}>
            {card.jurorNames}
          </CanvasText>
        </CanvasView>
      ) : null}
      <CanvasView style={[styles.row, styles.footer]}>
        <Logo />
        <CanvasText size={28} minSize={18} maxWidth={460} color="quiet">
          {t('card.unofficial')}
        </CanvasText>
      </CanvasView>
      {patternHeight > 0 && (
        <FooterPattern height={patternHeight} nationCode={card.rows[0]?.entry.nationCode} />
      )}
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: HORIZONTAL_MARGIN, backgroundColor: colors.ground },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  header: { height: HEIGHTS.header, paddingBottom: 18 },
  captions: { alignItems: 'flex-end' },
  title: { height: HEIGHTS.title, justifyContent: 'center', paddingBottom: 24 },
  body: { flex: 1, justifyContent: 'center' },
  jurorNames: { height: HEIGHTS.jurorNames, justifyContent: 'flex-end' },
  footer: { height: HEIGHTS.footer, paddingTop: 26 },
});
