/** A refusal that the user can be shown. `fields` maps an input's name to what is wrong with it. */
export class Refusal extends Error {
    constructor(status, code, message, fields) {
        super(message);
        Object.assign(this, { status, code, fields });
    }

    toJSON() {
        return { code: this.code, message: this.message, fields: this.fields };
    }
}

export const ACCOUNT_DISABLED = 'ACCOUNT_DISABLED';
export const PASSWORD_CHANGE_REQUIRED = 'PASSWORD_CHANGE_REQUIRED';
/** An earlier request with this idempotency key took effect, but its record is not the answer. */
export const ALREADY_SAVED = 'ALREADY_SAVED';
export const OFFLINE = 'OFFLINE';

/** The input is well formed, but breaks a rule. */
export const invalid = (message, field) =>
    new Refusal(422, 'INVALID', message, field && { [field]: message });
export const signInNeeded = (message = 'Please sign in again') =>
    new Refusal(401, 'SIGN_IN_NEEDED', message);
export const accountDisabled = () =>
    new Refusal(403, ACCOUNT_DISABLED, 'Sign-in refused: account disabled. Contact your admin.');
export const forbidden = (message) => new Refusal(403, 'FORBIDDEN', message);
/** Also the answer for what exists but the caller may not see. */
export const notFound = (thing) =>
    new Refusal(404, 'NOT_FOUND', `This ${thing} does not exist, or you have no access to it`);
export const conflict = (message, code = 'CONFLICT', fields = undefined) =>
    new Refusal(409, code, message, fields);
export const tooLarge = (message) => new Refusal(413, 'TOO_LARGE', message);
export const tooFast = (message) => new Refusal(429, 'TOO_FAST', message);
export const unavailable = (message) => new Refusal(503, 'UNAVAILABLE', message);
export const offline = () => new Refusal(0, OFFLINE, "You're offline");

/** Whether the same request may succeed later with no change by the user. */
export const isTemporary = ({ status, code }) =>
    [0, 401, 408, 429].includes(status) || status >= 500 || code === PASSWORD_CHANGE_REQUIRED;

/** Returns the input as the schema cleans it, or throws a refusal that names each bad field. */
export function parseInput(schema, input) {
    const { success, data, error } = schema.safeParse(input);
    if (success) return data;

    const fields = new Map();
    for (const { path, message } of error.issues.slice(0, 20)) {
        const name = path.join('.') || 'input';
        if (!fields.has(name)) fields.set(name, message);
    }
    const [[name, message]] = fields;
    // Our own messages are sentences for users; zod's need the field's name to make sense.
    const summary = /^(Invalid|Too (big|small)|Unrecognized)/.test(message)
        ? `${name}: ${message}`
        : message;
    throw new Refusal(400, 'MALFORMED', summary, Object.fromEntries(fields));
}
