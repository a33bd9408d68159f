import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { REACTION_WIDTH, RISE_MS, RisingReaction } from '../../../components/groups/RisingReaction';
import { space } from '../../../components/theme';
import { useSeatName } from '../../../context/groups/hooks';
import { useServices } from '../../../context/hooks';
import type { Reaction, Room } from '../../../context/room/room';
import { createReactionScheduler, type LaneAssignment } from './reactionScheduler';

const MAX_ACTIVE_REACTIONS = 12;
const MIN_LANE_COUNT = 3;

/** About the time that a reaction takes to rise by its own height. */
const LANE_SPACING_MS = 750;

interface ActiveReaction extends Reaction, LaneAssignment {
  id: number;
  isOwn: boolean;
}

function useActiveReactions(room: Room, laneCount: number): ActiveReaction[] {
  const { preferences } = useServices();
  // With reduced motion a reaction stays at the start of its lane until it is removed.
  const spacingMs = useReducedMotion() ? RISE_MS : LANE_SPACING_MS;
  const [reactions, setReactions] = useState<ActiveReaction[]>([]);

  useEffect(() => {
    const assignLane = createReactionScheduler(spacingMs);
    const timers = new Map<ActiveReaction, ReturnType<typeof setTimeout>>();
    let lastId = 0;

    function removeReaction(reaction: ActiveReaction) {
      clearTimeout(timers.get(reaction));
      timers.delete(reaction);
      setReactions([...timers.keys()]);
    }

    const unsubscribe = room.onReaction(({ seat, emoji }) => {
      const isOwn = seat === room.store.getState().seat;
      const isFull = timers.size >= MAX_ACTIVE_REACTIONS;
      if (!isOwn && (isFull || preferences.store.getState().muteReactions)) return;
      const assignment = assignLane({ now: Date.now(), laneCount, isOwn });
      if (!assignment) return;

      // The user's own reaction evicts the oldest one, because it is the feedback for their tap.
      const [oldest] = timers.keys();
      if (isFull && oldest) removeReaction(oldest);

      lastId += 1;
      const reaction = { id: lastId, seat, emoji, isOwn, ...assignment };
      const timer = setTimeout(() => removeReaction(reaction), assignment.delayMs + RISE_MS);
      timers.set(reaction, timer);
      setReactions([...timers.keys()]);
    });

    return () => {
      unsubscribe();
      [...timers.keys()].forEach(removeReaction);
    };
  }, [room, preferences, laneCount, spacingMs]);

  return reactions;
}

interface Props {
  room: Room;
  /** Above 1 for a screen that is read from across the room. */
  scale?: number;
}

/** Fills its parent, and takes no touch. */
export const FloatingReactions = memo(function FloatingReactions({ room, scale = 1 }: Props) {
  const [layerWidth, setLayerWidth] = useState(0);
  const laneWidth = REACTION_WIDTH * scale;
  const laneCount = Math.max(MIN_LANE_COUNT, Math.floor(layerWidth / laneWidth));
  const reactions = useActiveReactions(room, laneCount);
  const getSeatName = useSeatName(room);

  return (
    <View
      aria-hidden
      testID="reaction-layer"
      onLayout={event => setLayerWidth(event.nativeEvent.layout.width)}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View style={[styles.lanes, { marginRight: laneWidth }]}>
        {reactions.map(({ id, seat, ...reaction }) => (
          <RisingReaction key={id} {...reaction} name={getSeatName(seat)} scale={scale} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { paddingHorizontal: space.xs, overflow: 'hidden', pointerEvents: 'none' },
  lanes: { flex: 1, marginBottom: space.s },
});
