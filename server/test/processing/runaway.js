export function hang() {
    for (;;);
}

export function swell() {
    for (const held = []; ;) held.push(Buffer.alloc(16 * 1024 * 1024, 1));
}
