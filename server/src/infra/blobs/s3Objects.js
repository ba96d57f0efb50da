import { open } from 'node:fs/promises';
import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import retry from 'p-retry';
import { BUFFER_BYTES } from './spool.js';

// The SDK is pinned to a release that runs on Node 20, so its notice of later ones does not apply.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

const isMissing = ({ name }) => name === 'NotFound' || name === 'NoSuchKey';
const isPassing = ({ error }) => !(error.$metadata?.httpStatusCode < 500);

async function ensureBucket(client, Bucket) {
    try {
        await client.headBucket({ Bucket });
    } catch (error) {
        if (!isMissing(error)) throw error;
        // Another server may be making it at this moment.
        await client.createBucket({ Bucket }).catch(() => client.headBucket({ Bucket }));
    }
}

/** Objects in an S3-compatible store. folderObjects.js is its twin, and says what each does. */
export async function openS3Objects(settings) {
    const Bucket = settings.S3_BUCKET;
    const client = new S3({
        endpoint: settings.S3_ENDPOINT,
        // With none, the SDK would ask a cloud's metadata service.
        region: settings.S3_REGION ?? 'us-east-1',
        credentials: {
            accessKeyId: settings.S3_ACCESS_KEY,
            secretAccessKey: settings.S3_SECRET_KEY,
        },
        forcePathStyle: true,
        // Left unset, it prints to the console.
        logger: { debug() {}, info() {}, warn() {}, error() {} },
        // Stores other than Amazon's often reject the trailing checksums that are the default.
        requestChecksumCalculation: 'WHEN_REQUIRED',
        responseChecksumValidation: 'WHEN_REQUIRED',
        // Each download holds a socket for as long as its phone takes, so none may queue for one.
        requestHandler: {
            connectionTimeout: 10_000,
            socketTimeout: 120_000,
            httpAgent: { maxSockets: Infinity },
            httpsAgent: { maxSockets: Infinity },
        },
    });
    await ensureBucket(client, Bucket).catch((cause) => {
        client.destroy();
        const reason = cause.$metadata?.httpStatusCode ?? cause.code ?? cause.message;
        throw new Error(`cannot use S3_BUCKET ${Bucket} at S3_ENDPOINT (${reason})`, { cause });
    });

    async function put(Key, file) {
        const handle = await open(file);
        try {
            const { size } = await handle.stat();
            const Body = handle.createReadStream({ highWaterMark: BUFFER_BYTES });
            await client.putObject({ Bucket, Key, Body, ContentLength: size });
        } finally {
            await handle.close();
        }
    }

    return {
        // S3 asks for failed requests to be repeated, which the SDK does for all but a stream.
        adopt: (Key, file) =>
            retry(() => put(Key, file), { retries: 2, minTimeout: 200, shouldRetry: isPassing }),
        async read(Key, range) {
            const Range = range && `bytes=${range.start}-${range.end}`;
            try {
                return (await client.getObject({ Bucket, Key, Range })).Body;
            } catch (error) {
                throw isMissing(error) ? Object.assign(error, { code: 'ENOENT' }) : error;
            }
        },
        remove: (Key) => client.deleteObject({ Bucket, Key }),
        async *list(prefix) {
            const pages = paginateListObjectsV2({ client }, { Bucket, Prefix: `${prefix}/` });
            for await (const { Contents = [] } of pages) {
                for (const { Key, Size } of Contents) yield { key: Key, sizeBytes: Size };
            }
        },
        close: () => client.destroy(),
    };
}
