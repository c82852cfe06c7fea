/** A failure that the person running the build can act on. It is shown without a stack trace. */
export class BuildError extends Error {}
