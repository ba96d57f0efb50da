import { fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';

const IDLE_MS = 30_000;

/** A task that its worker gave up on. `problem` is 'tooComplex', 'damaged' or the task's own. */
export class TaskFailure extends Error {
    constructor(problem, message) {
        super(message ?? problem);
        this.problem = problem;
    }
}

/**
 * Runs a module's exports in up to `size` child processes. Threads would not do: native and
 * WebAssembly memory escapes their limits, and a crash in a decoder would take the server along.
 */
export function createWorkerPool({ size, timeLimitMs, memoryLimitMb }) {
    const children = new Set();
    const idle = new Map();
    const waiting = [];
    let busy = 0;
    let closed = false;

    function retire(child) {
        clearTimeout(idle.get(child));
        idle.delete(child);
        children.delete(child);
        child.kill('SIGKILL');
    }

    function takeChild() {
        for (const [child, timer] of idle) {
            clearTimeout(timer);
            idle.delete(child);
            return child;
        }
        const child = fork(new URL('./child.js', import.meta.url), [String(memoryLimitMb)], {
            serialization: 'advanced',
            execArgv: [`--max-old-space-size=${memoryLimitMb}`],
            // Parsers of untrusted files get none of the server's secrets, and log none of the text.
            env: {},
            stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
        });
        // So that chat does not wait for a core while files are being read.
        const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
        if (child.pid) setPriority(child.pid, priority);
        children.add(child);
        return child.on('exit', () => retire(child)).on('error', () => retire(child));
    }

    async function perform(task) {
        if (closed) throw new Error('the workers have stopped');
        const child = takeChild();
        const timer = setTimeout(() => retire(child), timeLimitMs);
        let settle;
        const reply = await new Promise((resolve) => {
            settle = resolve;
            child.once('message', resolve).once('close', resolve).send(task);
        });
        clearTimeout(timer);
        child.off('message', settle).off('close', settle);

        if (reply?.done && !reply.isBloated) idle.set(child, setTimeout(retire, IDLE_MS, child));
        else retire(child);
        if (reply?.done) return reply.result;
        if (closed) throw new Error('the workers have stopped');
        throw new TaskFailure(reply?.problem ?? 'tooComplex', reply?.message);
    }

    return {
        async run(moduleUrl, name, input) {
            if (busy < size) busy += 1;
            else await new Promise((resolve) => waiting.push(resolve));
            try {
                return await perform({ module: String(moduleUrl), name, input });
            } finally {
                if (waiting.length) waiting.shift()();
                else busy -= 1;
            }
        },
        close() {
            closed = true;
            children.forEach(retire);
        },
    };
}
