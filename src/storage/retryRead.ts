const ATTEMPT_COUNT = 3;

/** One failed read says nothing about the data. Rejects with the last attempt's error. */
export async function retryRead<Result>(readValue: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await readValue();
    } catch (error) {
      if (attemptCount === ATTEMPT_COUNT) throw error;
    }
  }
}
