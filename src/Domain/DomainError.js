/**
 * An expected failure. Screens translate `code` as `errors.<code>` and interpolate `details`;
 * `message` is technical and never shown.
 */
export class DomainError extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.name = "DomainError";
        this.code = code;
        this.details = details;
    }
}
