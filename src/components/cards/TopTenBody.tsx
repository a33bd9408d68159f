import clamp from 'lodash/clamp';
import { CanvasView } from './canvas';
import { CanvasRow } from './CanvasRow';
import { BODY_WIDTH, type CardBodyProps } from './dimensions';
import { WinnerPanel } from './WinnerPanel';

const MIN_ROW_HEIGHT = 70;
const MAX_ROW_HEIGHT = 124;
const MIN_TALL_BODY_HEIGHT = 1100;
const WINNER_GAP = 12;

/** The winner's panel takes the height that places 2 to 10 leave. */
export function TopTenBody({ card, height }: CardBodyProps) {
  const [winner, ...otherRows] = card.rows;
  if (!winner) return null;
  const preferredWinnerHeight = height >= MIN_TALL_BODY_HEIGHT ? 420 : 236;
  const preferredRowHeight = (height - preferredWinnerHeight) / Math.max(otherRows.length, 1);
  const rowHeight = Math.floor(clamp(preferredRowHeight, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT));
  const winnerHeight = height - otherRows.length * rowHeight - WINNER_GAP;

  return (
    <CanvasView style={{ gap: WINNER_GAP }}>
      <WinnerPanel row={winner} height={winnerHeight} accent={card.accent} />
      <CanvasView>
        {otherRows.map(row => (
          <CanvasRow
            key={row.entry.id}
            {...row}
            width={BODY_WIDTH}
            height={rowHeight}
            fontSize={Math.min(rowHeight * 0.52, 44)}
            accent={card.accent}
            songPosition="inline"
          />
        ))}
      </CanvasView>
    </CanvasView>
  );
}
