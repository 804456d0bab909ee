/** Work that yields wherever it can be interrupted, which should be every millisecond or two. */
export type Steps<Result> = Generator<void, Result, void>;

/** Leaves most of a 16 ms frame for drawing and typing. */
const SLICE_MS = 5;

/** Runs long work on the only thread without freezing the screen. */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const deadline = performance.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < deadline);
    await new Promise((resume) => setTimeout(resume, 0));
  }
}

export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
