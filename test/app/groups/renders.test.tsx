import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryFloatingReactions, createMembersEvent, renderRoom } from './renderRoom';

const mockRenderedIds = [];

/** Wraps the real component in React's Profiler, which records each render of its subtree. */
function mockWithProfiler(name) {
  const { createElement, Profiler } = jest.requireActual('react');
  const module = jest.requireActual(`../../../src/components/${name}`);
  const Profiled = props =>
    createElement(
      Profiler,
      { id: `${name} ${props.entry.key}`, onRender: id => mockRenderedIds.push(id) },
      createElement(module[name], props),
    );
  return { ...module, [name]: Profiled };
}

jest.mock('../../../src/components/EntryRow', () => mockWithProfiler('EntryRow'));
jest.mock('../../../src/components/ScorePad', () => mockWithProfiler('ScorePad'));

test('in a room of 50, other people’s scores and reactions re-render no picker', async () => {
  const { socket } = await renderRoom();
  expect(new Set(mockRenderedIds).size).toBe(26 + 1);
  mockRenderedIds.length = 0;

  await act(() => socket.emitFromServer('members', createMembersEvent(50)));
  let revision = 50;
  for (const [key, value] of Object.entries({ NO: 4, LU: 8, EE: 12 })) {
    for (let seat = 2; seat <= 50; seat += 1) {
      await act(() => {
        socket.emitFromServer('board', [[seat, key, value, (revision += 1)]]);
        socket.emitFromServer('reaction', [[seat, seat % 8]]);
        socket.emitFromServer('presence', [1, seat]);
      });
    }
  }

  expect(screen.getByTestId('leaders')).toHaveTextContent('Room12.08.04.0');
  expect(queryFloatingReactions()).not.toEqual([]);
  expect(mockRenderedIds).toEqual([]);

  await fireEvent.press(screen.getByRole('radio', { name: '7' }));
  await screen.findByLabelText('7 points');
  expect(new Set(mockRenderedIds)).toEqual(new Set(['EntryRow NO', 'ScorePad NO']));
});
