const ATTEMPT_COUNT = 3;

/** One failed read says nothing about the data. Rejects with the last attempt's error. */
export async function retryRead<Result>(read: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await read();
    } catch (error) {
      if (attemptCount === ATTEMPT_COUNT) throw error;
    }
  }
}
