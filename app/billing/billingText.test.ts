import { describePlusStatus } from './billingText';

const PAST = new Date(2027, 0, 3, 12).toISOString();
const FUTURE = new Date(2027, 1, 3, 12).toISOString();

test.each([
  ['active', 'subscription', FUTURE, 'Subscription active until 3 Feb 2027'],
  ['active', 'licence', null, 'School licence active'],
  ['active', 'subscription', PAST, 'Subscription was due to renew on 3 Jan 2027.'],
  ['lapsed', 'licence', PAST, 'School licence ended on 3 Jan 2027.'],
  ['lapsed', 'subscription', FUTURE, 'Subscription ended.'],
])('describes the %s %s that expires at %s', (state, source, expiresAt, expected) => {
  expect(describePlusStatus({ state, source, expiresAt }, '2027-01-12')).toContain(expected);
});
