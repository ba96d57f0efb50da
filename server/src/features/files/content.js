import { fileTypeFromBuffer } from 'file-type';
import { lookup } from 'mime-types';
import { Refusal } from '../../../../domain/errors.js';
import { HASH_MISMATCH } from '../../../../domain/files.js';
import { discardUpload, sealUpload } from './uploads.js';

const SNIFFED_BYTES = 4100;

async function sniff(blobs, { sha256, sizeBytes }) {
    if (!sizeBytes) return undefined;
    const start = await blobs.read(sha256, {
        start: 0,
        end: Math.min(sizeBytes, SNIFFED_BYTES) - 1,
    });
    // A damaged or cut-off header is no reason to refuse a file.
    const type = await fileTypeFromBuffer(Buffer.concat(await start.toArray())).catch(() => null);
    return type?.mime;
}

/**
 * Pictures and PDFs are known by their bytes, whatever they are called. For the rest the name says
 * more: many formats share one container, and two letters of text can look like a bitmap.
 */
async function mimeOf(blobs, blob, name) {
    const sniffed = await sniff(blobs, blob);
    const isCertain = /^(application\/pdf|image\/(jpeg|png|webp|hei[cf]|avif))$/.test(sniffed);
    const named = name?.includes('.') && lookup(name);
    return (isCertain ? sniffed : named || sniffed) ?? 'application/octet-stream';
}

/** Stores a Buffer or a stream, as the `{sha256, sizeBytes, mime}` that files are made from. */
export async function storeContent({ blobs }, source, name) {
    const blob = await blobs.put(source);
    return { ...blob, mime: await mimeOf(blobs, blob, name) };
}

/** The same for one of the actor's finished uploads, checked against `sha256` if that is given. */
export async function uploadedContent(context, actor, { uploadId, name, sha256, purpose }) {
    const blob = await sealUpload(context, actor, uploadId);
    if (sha256 && sha256 !== blob.sha256) {
        await discardUpload(context, uploadId);
        throw new Refusal(422, HASH_MISMATCH, 'The file was damaged on the way. Send it again.');
    }
    const content = { ...blob, mime: await mimeOf(context.blobs, blob, name) };
    if (!purpose || purpose === 'document') return content;

    const replacements = await context.hooks.run('file:beforeStore', { ...content, purpose });
    const replacement = replacements.find(Boolean);
    return replacement ? storeContent(context, replacement, name) : content;
}
