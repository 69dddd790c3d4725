/** A value, or a sentence that tells the user why there is none. */
export type Outcome<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

/** A sentence that tells the user why something is refused; nothing when it is not. */
export type Problem = string | undefined;
