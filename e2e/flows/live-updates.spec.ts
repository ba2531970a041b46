import { sendRallies } from '../../packages/server/tests/support/scoring';
import { createFinal } from '../../packages/server/tests/support/scoring-setup';
import { createUser } from '../../packages/server/tests/support/users';
import { expectPoints } from '../support/court-mode';
import { test } from '../support/fixtures';

test('a rally between the first read and the socket reaches the viewer', async ({
  server,
  openApp,
}) => {
  const organiser = await createUser(server);
  const match = await createFinal(organiser);
  await sendRallies(organiser, match, 'A');
  const page = await openApp('/me');
  let connectSocket = (): unknown => undefined;
  await page.routeWebSocket(/\/live/, (socket) => {
    return new Promise((resolve) => (connectSocket = () => resolve(socket.connectToServer())));
  });
  await page.goto(`/app/matches/${match.id}`);
  await expectPoints(page, 1, 0);

  await sendRallies(organiser, match, 'B');
  connectSocket();

  await expectPoints(page, 1, 1);
});
