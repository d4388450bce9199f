import { succeeded } from './client';

/** Reads the back office's feed to its present end. */
export async function readWholeFeed(office, { cursor = '', limit = 200 } = {}) {
  const items = [];
  for (;;) {
    const page = succeeded(
      await office.get(`/back-office/changes?limit=${limit}&cursor=${cursor}`),
    );
    cursor = page.nextCursor;
    if (page.items.length === 0) return { items, cursor };
    items.push(...page.items);
  }
}

export function logLeak(member, property, fields = {}) {
  const leak = { category: 'water', urgency: 'normal', description: '天井から水漏れ' };
  return member.create('/repairs', { propertyId: property.id, ...leak, ...fields });
}
