/** A problem that whoever runs the server can put right. Its message is one line that says how. */
export class SetupError extends Error {}
