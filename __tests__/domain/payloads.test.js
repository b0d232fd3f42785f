import { readLink, readPayload } from '../../domain/payloads.js';

const monitorId = '0b0f6f0e-52a5-4d0b-9a53-6f1f3f4c8f11';
const matchId = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const slot = {
  service: 'Biometrie',
  location: 'IND Zwolle',
  slotStart: '2027-03-15T08:30:00+01:00',
};
const payload = { ...slot, monitorId, matchId };

describe('readPayload', () => {
  it('drops unknown fields', () => {
    const parsed = readPayload({ ...payload, url: 'https://example.invalid' });
    expect(parsed).toEqual({ kind: 'slot', monitorId, matchId, slot });
  });

  it.each([
    ['undefined', undefined],
    ['a string', 'text'],
    ['a notice without monitorId', { kind: 'expired' }],
    ['an unknown kind', { ...payload, kind: 'unknown' }],
    ['a monitorId that is not a UUID', { ...payload, monitorId: '__proto__' }],
    ['an impossible slotStart', { ...payload, slotStart: '2027-02-30T08:30:00+01:00' }],
    ['a location that is not a string', { ...payload, location: {} }],
  ])('rejects %s', (_, invalidPayload) => {
    expect(readPayload(invalidPayload)).toEqual({ kind: 'broken' });
  });
});

describe('readLink', () => {
  it('reads only monitorId and matchId from a plekje:// link', () => {
    const queryParams = { matchId, slotStart: slot.slotStart };
    const parsed = readLink({ hostname: 'monitors', path: monitorId, queryParams });
    expect(parsed).toEqual({ kind: 'link', monitorId, matchId });
  });

  it('reads a link with a host and a trailing slash', () => {
    const parsed = readLink({ hostname: 'localhost', path: `monitors/${monitorId}/` });
    expect(parsed).toEqual({ kind: 'link', monitorId });
  });

  it('rejects a monitorId that is not a UUID', () => {
    expect(readLink({ hostname: 'monitors', path: 'invalid' })).toEqual({ kind: 'broken' });
  });

  it('returns null for a link without a monitor path', () => {
    expect(readLink({ hostname: null, path: null })).toBeNull();
  });
});
