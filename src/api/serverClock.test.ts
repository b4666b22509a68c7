import { act, renderHook } from '@testing-library/react-native';

import { recordServerTime, useRemainingSeconds } from './serverClock';
import { useServerFormat } from './useServerFormat';

const WRONG_DEVICE_TIME = new Date('2020-06-01T03:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: WRONG_DEVICE_TIME }));

afterEach(() => jest.useRealTimers());

test('counts down on the server clock when the device clock is wrong', async () => {
  recordServerTime('2027-01-11T12:00:00.000+00:00');
  const { result } = await renderHook(() => useRemainingSeconds('2027-01-11T12:01:00Z'));

  await act(() => jest.advanceTimersByTime(15_000));

  expect(result.current).toBe(45);
});

test.each([
  ['2027-01-11T12:00:00.000+00:00', '12:00'],
  ['2026-09-19T13:00:00.000+01:00', '13:00'],
])('formats clock times with the UTC offset of %s', async (serverTime, expected) => {
  recordServerTime(serverTime);

  const { result } = await renderHook(useServerFormat);

  expect(result.current.clockTime(Date.parse(serverTime))).toBe(expected);
});
