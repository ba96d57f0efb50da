import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { fillSampleCompany } from './support/sampleCompany.js';
import { startTestServer } from './support/server.js';

const RUNS = { numRuns: Number(process.env.MALFORMED_RUNS ?? 15), seed: 11 };
// These would sign the tester out or take their rights, after which nothing else is reached.
const LAST = /^(DELETE|POST \/(auth|users)|PATCH \/users)/;

const AWKWARD = [
    ...[
        null,
        true,
        '',
        ' ',
        '\0',
        '\ud800',
        "' OR 1=1 --",
        '"*(',
        '%',
        '__proto__',
        '../..',
        'x'.repeat(5000),
    ],
    ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], [null], [[]], {}, { toString: 1 }],
    ...[
        '0000-01-01',
        '9999-12-31',
        '2027-02-30',
        '0000-01',
        '0000-01-01T00:00:00+23:59',
        '9999-12-31T23:59:59-23:59',
    ],
];

let server, filled, knownIds;
before(async () => {
    server = await startTestServer();
    filled = await fillSampleCompany(server);
    knownIds = [...new Set(JSON.stringify(filled.samples).match(/[0-9a-f-]{36}/g))];
});
after(() => server.stop());

/** Values that mostly fit a JSON schema, so that they get past it and into the work behind. */
function nearly(schema = {}) {
    const awkward = fc.constantFrom(...AWKWARD);
    const options = schema.anyOf ?? schema.oneOf ?? schema.allOf;
    if (options) return fc.oneof(...options.map(nearly));
    if (schema.enum)
        return fc.oneof({ arbitrary: fc.constantFrom(...schema.enum), weight: 4 }, awkward);
    if (schema.properties) {
        const fields = Object.entries(schema.properties).map(([name, field]) => [
            name,
            nearly(field),
        ]);
        return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    const fitting = {
        string: fc.oneof(fc.constantFrom(...knownIds), fc.string({ unit: 'grapheme' })),
        integer: fc.oneof(fc.nat(5), fc.maxSafeInteger()),
        number: fc.double({ noNaN: true, noDefaultInfinity: true }),
        boolean: fc.boolean(),
        array: schema.items && fc.array(nearly(schema.items), { maxLength: 3 }),
    }[schema.type];
    return fc.oneof(fitting ?? fc.jsonValue({ maxDepth: 2 }), awkward);
}

/** A valid sample with one or two fields replaced, or something else altogether. */
function spoil(zodSchema, sample) {
    if (!zodSchema) return fc.constant(sample);
    const schema = z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' });
    const fields = Object.entries(schema.properties ?? {}).map(([name, field]) =>
        fc.tuple(fc.constant(name), nearly(field)),
    );
    if (!fields.length) return nearly(schema);
    const replaced = fc
        .array(fc.oneof(...fields), { maxLength: 2 })
        .map((changes) => ({ ...sample, ...Object.fromEntries(changes) }));
    return fc.oneof({ arbitrary: replaced, weight: 4 }, nearly(schema));
}

const asText = (value) =>
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

test('no event, however malformed, gives a server error', async () => {
    const lives = await Promise.all(filled.people.map((person) => person.connect()));
    for (const [name, { schema }] of server.app.eventTable) {
        const inputs = fc.sample(fc.oneof(spoil(schema), fc.constantFrom(...AWKWARD)), RUNS);
        for (const [turn, input] of inputs.entries()) {
            const { error } = await lives[turn % lives.length].ask(name, input);
            assert.ok(!(error?.status >= 500), `${name} ${JSON.stringify(input)}`);
        }
    }
    assert.ok(lives.every(({ socket }) => socket.connected));
});

test('no request, however malformed, gives a server error', async () => {
    const routes = filled.routes.toSorted((a, b) => LAST.test(a.name) - LAST.test(b.name));
    const failures = [];
    for (const { name, method, url, schema = {} } of routes) {
        const sample = filled.samples[name] ?? {};
        const requests = fc.record({
            params: fc.oneof(
                { arbitrary: fc.constant(sample.params), weight: 4 },
                spoil(schema.params, sample.params),
            ),
            query: spoil(schema.querystring, sample.query),
            body: Buffer.isBuffer(sample.body)
                ? fc.constant(sample.body)
                : spoil(schema.body, sample.body),
        });
        for (const [turn, { params, query, body }] of fc.sample(requests, RUNS).entries()) {
            const path = url.replace(/:(\w+)/g, (_, param) =>
                encodeURIComponent(asText(params?.[param] ?? 'x')),
            );
            const search = new URLSearchParams(
                Object.entries(query ?? {}).map(([key, value]) => [key, asText(value)]),
            );
            const person = filled.people[turn % filled.people.length];
            const status = await person.status(method, `${path}?${search}`, body, sample.headers);
            if (status >= 500)
                failures.push(`${method} ${path}?${search} ${JSON.stringify(body)}`.slice(0, 400));
        }
    }
    assert.deepEqual(failures, []);
    assert.equal((await server.request('GET', '/ready')).status, 200);
});
