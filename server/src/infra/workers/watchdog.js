import { workerData } from 'node:worker_threads';

const server = process.ppid;

function isServerAlive() {
    try {
        return process.kill(server, 0);
    } catch {
        return false;
    }
}

// On a thread of its own, since a task that has run away never yields.
setInterval(() => {
    if (process.memoryUsage.rss() > workerData.maxBytes || !isServerAlive()) {
        process.kill(process.pid, 'SIGKILL');
    }
}, 100);
