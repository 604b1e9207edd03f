/** `reason` is `offline`, `interrupted`, `corrupt` or `storageFull`. */
export class InstallError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'InstallError';
    this.reason = reason;
  }
}
