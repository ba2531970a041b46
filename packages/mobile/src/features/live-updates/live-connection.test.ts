import { MockWebSocket } from '@/tests/mock-web-socket';
import { LiveConnection } from './live-connection';

const getSocket = () => MockWebSocket.instances.at(-1);
const handlers = { onEvent: jest.fn(), onOpen: jest.fn(), onClose: jest.fn() };
let connection: LiveConnection;

beforeEach(() => {
  connection = new LiveConnection('wss://shuttleadda.example/live', handlers);
  getSocket().onopen();
});
afterEach(() => connection.close());

describe('LiveConnection', () => {
  it('doubles the longest delay after each failed attempt', () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(1);
    const delays = [1, 2, 3].map(() => {
      const startTime = Date.now();
      const socketCount = MockWebSocket.instances.length;
      getSocket().onclose();
      while (MockWebSocket.instances.length === socketCount) jest.advanceTimersByTime(100);
      return Date.now() - startTime;
    });
    random.mockRestore();
    expect(delays).toEqual([500, 1000, 2000]);
  });

  it('backs off from a socket that opens and drops without a message', () => {
    getSocket().onclose();
    jest.advanceTimersByTime(500);
    getSocket().onopen();
    getSocket().onclose();
    jest.advanceTimersByTime(499);
    expect(MockWebSocket.instances).toHaveLength(2);
  });

  it('replaces a socket that does not answer a ping', () => {
    jest.advanceTimersByTime(25_000);
    expect(MockWebSocket.instances).toHaveLength(2);
  });

  it('keeps a socket that answers a ping', () => {
    jest.advanceTimersByTime(13_000);
    getSocket().onmessage({ data: 'pong' });
    jest.advanceTimersByTime(13_000);
    expect(MockWebSocket.instances).toHaveLength(1);
  });

  it('skips the delay when the network returns', () => {
    getSocket().onclose();
    connection.checkNow();
    expect(MockWebSocket.instances).toHaveLength(2);
  });

  it('stays closed once it is closed', () => {
    getSocket().onclose();
    connection.close();
    jest.advanceTimersByTime(60_000);
    expect(MockWebSocket.instances).toHaveLength(1);
  });
});
