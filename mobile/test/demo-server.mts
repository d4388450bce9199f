// Run as a process of its own: prints how to reach the demo company, and serves it until stdin ends.
import { text } from 'node:stream/consumers';
import { startDemo } from '../../server/test/support/demo';
import { testPhoto } from '../../server/test/support/images';

const { url, credentials, paths, stop } = await startDemo();

const jpeg = (await testPhoto()).toString('base64');
process.stdout.write(`${JSON.stringify({ url, credentials, paths, jpeg })}\n`);
await text(process.stdin);
await stop();
