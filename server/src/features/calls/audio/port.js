import { createSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { IceUdpMuxListener } from 'node-datachannel';

// The library can neither pick a port nor say why it could not have one.
async function probe(port, { address, family }) {
    const socket = createSocket(`udp${family}`);
    try {
        await once(socket.bind(port, address), 'listening');
        return socket.address().port;
    } catch (error) {
        throw new Error(`cannot open RTC_PORT, UDP ${port} on ${address}: ${error.code}`);
    } finally {
        await new Promise((resolve) => socket.close(resolve));
    }
}

/** Holds the one UDP port that all calls share. `config` puts a peer connection on it. */
export async function openAudioPort({ HOST, RTC_HOST = HOST, RTC_PORT }) {
    const host = await lookup(RTC_HOST);
    const port = await probe(RTC_PORT, host);
    const listener = new IceUdpMuxListener(port, host.address);
    return {
        config: {
            iceServers: [],
            bindAddress: host.address,
            enableIceUdpMux: true,
            portRangeBegin: port,
            portRangeEnd: port,
        },
        close: () => listener.stop(),
    };
}
