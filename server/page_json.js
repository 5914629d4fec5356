/**
 * The JSON of a page, as an array of strings. Payloads are base64 and need no escaping, so they are not copied.
 * JSON.stringify would scan them, and leave more copies for the garbage collector.
 * It empties `records`, so that the promises which carried the page no longer retain the payloads.
 */
export function encodePage({ records, ...pageFields }) {
    const openObject = (fields) => JSON.stringify(fields).slice(0, -1);
    const parts = [`${openObject(pageFields)},"records":[`];
    records.splice(0).forEach(({ id, revision, deleted, payload }, index) => {
        parts.push(`${index > 0 ? ',' : ''}${openObject({ id, revision, deleted })},"payload":"`, payload, '"}');
    });
    parts.push(']}');
    return parts;
}
