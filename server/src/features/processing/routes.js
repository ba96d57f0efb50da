import { z } from 'zod';
import { Refusal } from '../../../../domain/errors.js';
import { idParams } from '../../../../domain/fields.js';
import { versionInUrl } from '../../../../domain/files.js';
import { newScan } from '../../../../domain/processing.js';
import { sendBlob } from '../files/send.js';
import { readText, requireReading } from './readings.js';
import { saveScan } from './scans.js';

const ofVersion = { params: idParams, querystring: z.object({ version: versionInUrl.optional() }) };

const PICTURES = {
    thumbnail: 'A small upright JPEG of an image or a first page',
    preview: 'A large upright JPEG of an image or a first page',
};

export function routes(app, context) {
    const readingFor = ({ actor, params, query }) =>
        requireReading(context, actor, params.id, query.version);

    for (const [name, summary] of Object.entries(PICTURES)) {
        app.get(
            `/files/:id/${name}`,
            { schema: { summary, ...ofVersion } },
            async (request, reply) => {
                const reading = await readingFor(request);
                const picture = {
                    sha256: reading[`${name}Sha256`],
                    sizeBytes: reading[`${name}Bytes`],
                };
                if (!picture.sha256)
                    throw new Refusal(404, 'NO_PREVIEW', 'This file has no preview');
                return sendBlob(context, request, reply, { ...picture, mime: 'image/jpeg' });
            },
        );
    }

    app.get(
        '/files/:id/text',
        { schema: { summary: "A file's text, or why it could not be read", ...ofVersion } },
        async (request) => {
            const { id, truncated, problem, pageCount } = await readingFor(request);
            return { text: await readText(context.db, id), truncated, problem, pageCount };
        },
    );

    app.post(
        '/scans',
        { schema: { summary: 'Bind uploaded photos of pages into one PDF', body: newScan } },
        ({ actor, body }) => saveScan(context, actor, body),
    );
}
