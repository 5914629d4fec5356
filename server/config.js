import * as v from 'valibot';

const whole = (name, initial, most) =>
    v.pipe(
        v.optional(v.string(), initial),
        v.trim(),
        v.digits(`${name} must be a whole number.`),
        v.transform(Number),
        v.maxValue(most, `${name} must be at most ${most}.`),
    );

const Environment = v.object(
    {
        DATABASE_URL: v.pipe(v.string(), v.trim()),
        HOST: v.optional(v.pipe(v.string(), v.trim()), '127.0.0.1'),
        PORT: whole('PORT', '8787', 65_535),
        SIGNUPS_PER_MINUTE: whole('SIGNUPS_PER_MINUTE', '60', Number.MAX_SAFE_INTEGER),
        MAX_NOTEBOOKS: whole('MAX_NOTEBOOKS', '20', Number.MAX_SAFE_INTEGER),
        CORS_ORIGIN: v.optional(v.string(), ''),
        TRUST_PROXY: v.optional(v.pipe(v.string(), v.trim()), '0'),
    },
    'Set DATABASE_URL to your PostgreSQL database, such as postgres://localhost/bareleaf',
);

/** The server's settings. It throws a sentence that names the variable at fault. */
export function readConfig(environment) {
    const given = Object.entries(environment).filter(([, value]) => value?.trim());
    const values = v.parse(Environment, Object.fromEntries(given));
    const origins = values.CORS_ORIGIN.split(',')
        .map((origin) => origin.trim().replace(/\/$/, ''))
        .filter(Boolean);
    // Trusting every hop would let a caller choose its own address, so "true" means one proxy.
    const proxies = { true: '1', false: '0' }[values.TRUST_PROXY] ?? values.TRUST_PROXY;
    return {
        databaseUrl: values.DATABASE_URL,
        host: values.HOST,
        port: values.PORT,
        signupsPerMinute: values.SIGNUPS_PER_MINUTE,
        maxNotebooks: values.MAX_NOTEBOOKS,
        corsOrigin: origins.includes('*') ? '*' : origins,
        trustProxy: /^\d+$/.test(proxies) ? Number(proxies) : proxies,
    };
}
