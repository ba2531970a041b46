import concurrently from 'concurrently';
import { EXPO_PORT, LAN_ADDRESS, SERVER_PORT } from './settings';

// Raw mode leaves the terminal to Expo, which needs it for its QR code and keyboard commands.
const { result } = concurrently(
  [
    { command: 'npm run --silent dev:server' },
    {
      command: `npm start --silent --workspace packages/mobile -- --port ${EXPO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://${LAN_ADDRESS}:${SERVER_PORT}` },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
);
await result.catch(() => (process.exitCode = 1));
