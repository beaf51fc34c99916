/** `kind` is `unsupported`, `tooLarge`, `noConsent` or `storage`. */
export class MediaError extends Error {
  constructor(kind, cause) {
    super(`The media file was not imported: ${kind}.`, { cause });
    this.name = 'MediaError';
    this.kind = kind;
  }
}
