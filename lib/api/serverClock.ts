export type ServerClock = ReturnType<typeof createServerClock>;

/** This phone's clock, corrected by the times that the server's replies carry. */
export function createServerClock() {
  let correction = 0;
  let checkedAt = -Infinity;
  return {
    now: () => Date.now() + correction,
    correct: (phoneTime: number) => phoneTime + correction,
    sinceChecked: () => Math.abs(Date.now() - checkedAt),
    /** The server read its clock somewhere between the two. Move only as far as that demands. */
    observe(serverTime: number, sentAt: number, receivedAt: number) {
      correction = Math.max(serverTime - receivedAt, Math.min(correction, serverTime - sentAt));
      checkedAt = receivedAt;
    },
  };
}
