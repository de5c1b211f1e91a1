/** Something that whoever runs the command can mend. Only its message is shown. */
export class SetupError extends Error {}
