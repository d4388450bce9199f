import './native-devices';
import './native-networking';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { Linking } from 'react-native';
import { Image as Compressor } from 'react-native-compressor';
import { z } from 'zod';
import { Root } from '@/app/Root';
// Compiled now: in the middle of a request, that would take long enough to time it out.
import '@/components/heavy';
import { navigationRef } from '@/hooks/navigation';
import { session } from '@/services/session/session';
import { stackPaths, tabPaths } from '@/utils/routes';

const PATIENTLY = { timeout: 30_000 };
let server;
let closed;
let demo;

const workspace = () => session.getState().workspace;
const tap = async (role, name) =>
  fireEvent.press((await screen.findAllByRole(role, { name }, PATIENTLY)).at(-1));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Opens a link as the system would, and waits for what the screen fetches. */
async function follow(path) {
  const [, hear] = Linking.addEventListener.mock.calls.at(-1);
  await act(() => navigationRef.reset({ routes: [{ name: 'Tabs' }] }));
  await act(() => hear({ url: `genba://app/${path}` }));
  await waitFor(() => {
    expect(workspace().cache.queries.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  }, PATIENTLY);
}

beforeAll(async () => {
  server = spawn(process.execPath, ['--import', 'tsx', `${__dirname}/demo-server.mts`], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  closed = once(server, 'close');
  const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), closed]);
  demo = JSON.parse(line);
}, 120_000);

afterAll(async () => {
  await workspace()?.close();
  workspace()?.cache.queries.clear();
  server.stdin.end();
  await closed;
});

it('signs in, opens every screen by its link, and files a repair with a photo', async () => {
  await render(<Root />);
  await screen.findByLabelText('Server address', {}, PATIENTLY);
  await type('Server address', demo.url);
  await type('Company code', demo.credentials.companyCode);
  await type('Login ID', demo.credentials.loginId);
  await type('Password', demo.credentials.password);
  await tap('button', 'Sign in');
  await waitFor(
    () => expect(navigationRef.isReady() && navigationRef.getCurrentRoute().name).toBe('Home'),
    PATIENTLY,
  );

  const opened = new Set();
  for (const path of Object.values(demo.paths)) {
    await follow(path);
    opened.add(navigationRef.getCurrentRoute().name);
    expect({ path, retries: screen.queryAllByText('Retry').length }).toEqual({ path, retries: 0 });
  }
  expect([...opened].sort()).toEqual(Object.keys({ ...stackPaths, ...tabPaths }).sort());

  const shot = new File(Paths.cache, 'shot.jpg');
  const bytes = new Uint8Array(Buffer.from(demo.jpeg, 'base64'));
  shot.write(bytes);
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: shot.uri }] });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Compressor.compress.mockImplementation(async (uri) => uri);
  await follow(demo.paths.RepairIntake);
  await tap('radio', 'Water');
  await type('Description', '台所の蛇口から水漏れ');
  await tap('button', 'Take photo');
  await tap('button', /^Photo 1/);
  await screen.findByText('1 / 1', {}, PATIENTLY);
  await tap('button', 'Close');
  await tap('button', 'Save repair');
  await waitFor(async () => {
    const { items } = await workspace().api.get('/repairs', z.any());
    const filed = items.filter(({ description }) => description === '台所の蛇口から水漏れ');
    expect(filed).toMatchObject([{ category: 'water', photoCount: 1 }]);
  }, PATIENTLY);
}, 240_000);
