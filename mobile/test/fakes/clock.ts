/** Friday 8 January 2027, 09:41 local time. */
const START_TIME = '2027-01-08T09:41:00';

export function createFakeClock() {
  let now = new Date(START_TIME);
  return {
    getNow: () => now,
    setNow(time: string) {
      now = new Date(time);
    },
  };
}
