const takers = [];

document.addEventListener('keydown', ({ key }) => key === 'Escape' && takers.at(-1)?.(), true);

/** Takes over the Escape key until the returned function is called. The latest taker wins. */
export function takeBackButton(onBack) {
    takers.push(onBack);
    return () => void takers.splice(takers.lastIndexOf(onBack), 1);
}
