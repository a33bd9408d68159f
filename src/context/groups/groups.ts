import type { Base } from '../base';
import type { Rooms } from '../room/rooms';

export async function createGroups(_base: Base, _rooms: Rooms) {
  return {};
}
