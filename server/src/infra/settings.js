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

    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),

    COMPANY_QUOTA_MB: whole.min(1).optional(),
    MIN_FREE_DISK_MB: whole.default(512),

    OCR_LANGUAGES: z
        .string()
        .regex(/^\w+(\+\w+)*$/, 'expected names such as eng or eng+deu')
        .default('eng'),

    PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),

    RTC_PORT: port.default(8081),
    RTC_PUBLIC_IP: z.union([z.ipv4(), z.ipv6()]).optional(),
});

export function readSettings(environment) {
    const given = Object.entries(environment).filter(([, value]) => value !== '');
    const { data, error } = schema.safeParse(Object.fromEntries(given));
    if (!error) return data;
    const faults = error.issues.map(({ path: [name], message }) => `${name}: ${message}`);
    throw new Error(`bad setting ${faults.join('; ')}`);
}
