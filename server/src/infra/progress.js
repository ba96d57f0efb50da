import { Presets, SingleBar } from 'cli-progress';

/** A bar on standard error, with `increment(amount)` and `stop()`. It is silent outside a terminal. */
export function startProgress(label, total) {
    const format = `${label} {bar} {percentage}% | {value}/{total}`;
    const bar = new SingleBar({ format }, Presets.shades_classic);
    bar.start(total, 0);
    return bar;
}
