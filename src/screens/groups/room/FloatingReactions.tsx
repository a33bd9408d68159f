import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { REACTION_WIDTH, RISE_MS, RisingReaction } from '../../../components/groups/RisingReaction';
import { space } from '../../../components/theme';
import { useSeatName } from '../../../context/groups/hooks';
import { useServices } from '../../../context/hooks';
import type { Reaction, Room } from '../../../context/room/room';

const MOST_AT_ONCE = 12;

/** Steps of the golden ratio keep each reaction far from the last few. */
const LANE_STEP = 0.618;

interface Floating extends Reaction {
  id: number;
  isOwn: boolean;
}

function useFloating(room: Room): Floating[] {
  const { preferences } = useServices();
  const [floating, setFloating] = useState<Floating[]>([]);

  useEffect(() => {
    const timers = new Map<Floating, ReturnType<typeof setTimeout>>();
    let lastId = 0;

    function land(reaction: Floating) {
      clearTimeout(timers.get(reaction));
      timers.delete(reaction);
      setFloating([...timers.keys()]);
    }

    const unsubscribe = room.onReaction(({ seat, emoji }) => {
      const isOwn = seat === room.store.getState().seat;
      const isFull = timers.size >= MOST_AT_ONCE;
      if (!isOwn && (isFull || preferences.store.getState().muteReactions)) return;
      // One's own always shows, or the tap would seem to have failed.
      const [oldest] = timers.keys();
      if (isFull && oldest) land(oldest);

      const reaction = { seat, emoji, isOwn, id: (lastId += 1) };
      timers.set(
        reaction,
        setTimeout(() => land(reaction), RISE_MS),
      );
      setFloating([...timers.keys()]);
    });

    return () => {
      unsubscribe();
      [...timers.keys()].forEach(land);
    };
  }, [room, preferences]);

  return floating;
}

interface Props {
  room: Room;
  /** Above 1 for a screen that is read from across the room. */
  scale?: number;
}

/** Fills its parent, and takes no touch. */
export const FloatingReactions = memo(function FloatingReactions({ room, scale = 1 }: Props) {
  const floating = useFloating(room);
  const nameOf = useSeatName(room);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.lanes, { marginRight: REACTION_WIDTH * scale }]}>
        {floating.map(({ id, seat, emoji, isOwn }) => (
          <RisingReaction
            key={id}
            emoji={emoji}
            name={nameOf(seat)}
            isOwn={isOwn}
            lane={(id * LANE_STEP) % 1}
            scale={scale}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  lanes: { flex: 1, marginBottom: space.s },
});
