export type Unsubscribe = () => void;

/** Milliseconds since the Unix epoch. */
export type EpochMs = number;

/** An ISO 8601 date and time in UTC. */
export type IsoDateTime = string;

export type Coordinates = { latitude: number; longitude: number };

/** A rectangle in the upright photo: 0 to 1 on both axes, origin at the top left. */
export type NormalizedBox = { x: number; y: number; w: number; h: number };

/** UTF-16 offsets into a string. `end` is exclusive. */
export type TextRange = { start: number; end: number };

/** The read side of a zustand store. */
export type ReadonlyStore<State> = {
  getState(): State;
  getInitialState(): State;
  subscribe(listener: (state: State, previousState: State) => void): Unsubscribe;
};

export type ProgressListener = (completedCount: number) => void;
