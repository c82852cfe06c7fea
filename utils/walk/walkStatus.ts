/** What is saved, so that the next launch can say how a walk ended. It holds no place. */
export type SavedWalk = 'on' | 'cutShort' | 'timeUp';

/** The last two say why a walk could not start. */
export type WalkStatus = SavedWalk | 'off' | 'starting' | 'needsPrecise' | 'failed';
