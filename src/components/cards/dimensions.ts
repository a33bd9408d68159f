import type { CardContent, CardSize } from '../../types/results';

export const CARD_DIMENSIONS: Record<CardSize, { width: number; height: number }> = {
  post: { width: 1080, height: 1350 },
  story: { width: 1080, height: 1920 },
};

export const HORIZONTAL_MARGIN = 56;
export const BODY_WIDTH = CARD_DIMENSIONS.post.width - 2 * HORIZONTAL_MARGIN;

/** Props of the component between a card's header and footer. */
export interface CardBodyProps {
  card: CardContent;
  height: number;
}
