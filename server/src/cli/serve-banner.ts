import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import type { DemoSignIn } from '../demo';

const isLoopback = (host: string): boolean => host === '::1' || host.startsWith('127.');

/** A server that listens everywhere is shown under an address that a phone can reach. */
function shownHost(bound: string, interfaces: ReturnType<typeof networkInterfaces>): string {
  if (bound !== '0.0.0.0' && bound !== '::') return bound;
  const outward = Object.values(interfaces)
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return outward?.address ?? '127.0.0.1';
}

export function serveBanner(
  { address, port }: AddressInfo,
  signIn?: DemoSignIn & { officeKey?: string; dropFolder?: string; dataDir?: string },
  interfaces = networkInterfaces(),
): string {
  const host = shownHost(address, interfaces);
  const origin = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  const lines = [`Genba is running at ${origin}/app/`, `API reference: ${origin}/docs`];
  if (!isLoopback(host)) lines.push(renderUnicodeCompact(`${origin}/app/`, { border: 2 }));
  if (signIn?.dropFolder) lines.push(`The office's folder: ${signIn.dropFolder}`);
  if (signIn?.dataDir) {
    const example = `npx genba export repairs --company ${signIn.companyCode} --out repairs.xlsx`;
    lines.push(
      `To aim a command at the demo: GENBA_DATA_DIR="${signIn.dataDir}" ${example}`,
      'The demo keeps what you enter. "genba serve --demo --reset" starts it afresh.',
    );
  }
  if (signIn?.officeKey) lines.push(`Back-office key: ${signIn.officeKey}`);
  if (signIn) {
    lines.push(
      `Company code: ${signIn.companyCode}`,
      `Login ID: ${signIn.staffLogin} (staff) or ${signIn.approverLogin} (approver)`,
      `Password: ${signIn.password}`,
    );
  }
  return lines.join('\n');
}
