/** The `tel:` link of a phone number as people write it. */
export function dialLink(phone) {
    const [number, extension] = phone
        // In +49 (0)30 1234567, the 0 is dialled only in place of the country code.
        .replace(/^(\(?\+[^(]*)\(0\)/, '$1')
        .split(/[x#]/)
        .map((part) => part.replace(/[^\d+]/g, ''));
    return `tel:${number}${extension ? `,${extension}` : ''}`;
}
