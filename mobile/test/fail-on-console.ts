// React Native reports a misuse, such as bare text, on the console and carries on.
import { format } from 'node:util';

const complaints = new Set();

// Not a spy, so that no test's resetting of mocks ends it. A test that expects an error spies on it.
for (const level of ['error', 'warn']) {
  console[level] = (...words) => {
    // The app goes on syncing between a test's own steps.
    if (!/\bact\(/.test(words[0])) complaints.add(format(...words).slice(0, 800));
  };
}

function failOnComplaints() {
  const heard = [...complaints];
  complaints.clear();
  if (heard.length > 0) throw new Error(`The console complained:\n\n${heard.join('\n\n')}`);
}

afterEach(failOnComplaints);
afterAll(failOnComplaints);
