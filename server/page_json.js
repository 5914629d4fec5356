/**
 * The JSON of a page, as a Buffer. Payloads are base64 and need no escaping, so each is copied once.
 * JSON.stringify would scan them and leave two more copies for the garbage collector.
 */
export function encodePage({ records, ...pageFields }) {
    const openObject = (fields) => JSON.stringify(fields).slice(0, -1);
    const parts = [`${openObject(pageFields)},"records":[`];
    records.forEach(({ id, revision, deleted, payload }, index) => {
        parts.push(`${index > 0 ? ',' : ''}${openObject({ id, revision, deleted })},"payload":"`, payload, '"}');
    });
    parts.push(']}');

    const buffer = Buffer.alloc(parts.reduce((byteCount, part) => byteCount + part.length, 0));
    let offset = 0;
    for (const part of parts) offset += buffer.write(part, offset, 'latin1');
    return buffer;
}
