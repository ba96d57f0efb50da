import path from 'node:path';
import { z } from 'zod';

const whole = z.coerce.number().int().min(0);
const port = whole.max(65535);

const schema = z.object({
    DATA_DIR: z
        .string()
        .default('data')
        .transform((folder) => path.resolve(folder)),
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(8080),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    RATE_LIMIT_PER_MINUTE: whole.min(1).default(3000),

    MAX_CONNECTIONS: whole.min(1).default(30_000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: port.optional(),

    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY: z.string().optional(),
    S3_SECRET_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),

    COMPANY_QUOTA_MB: whole.min(1).optional(),
    MIN_FREE_DISK_MB: whole.default(512),

    OCR_LANGUAGES: z
        .string()
        .regex(/^\w+(\+\w+)*$/, 'expected names such as eng or eng+deu')
        .default('eng'),

    PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),

    RTC_HOST: z.string().optional(),
    RTC_PORT: port.default(8081),
    RTC_PUBLIC_IP: z.union([z.ipv4(), z.ipv6()]).optional(),
});

const S3_SETTINGS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'];

function missingCompanions(settings) {
    const given = S3_SETTINGS.find((name) => settings[name]);
    const missing = given ? S3_SETTINGS.filter((name) => !settings[name]) : [];
    return missing.map((name) => `${name}: needed with ${given}`);
}

export function readSettings(environment) {
    const given = Object.entries(environment).filter(([, value]) => value !== '');
    const { data, error } = schema.safeParse(Object.fromEntries(given));
    const faults = error
        ? error.issues.map(({ path: [name], message }) => `${name}: ${message}`)
        : missingCompanions(data);
    if (faults.length) throw new Error(`bad setting ${faults.join('; ')}`);
    return data;
}
