import { once } from "node:events";
import net from "node:net";
import { pipeline, Transform } from "node:stream";
import { onTestFinished } from "vitest";

const DEFAULT_MYSQL_PORT = 3306;

/** A proxy in front of MySQL or SMTP, so that a test can interrupt the service for one server. Stops with the test. */
export async function startTcpProxy(serviceUrl: string) {
  const targetUrl = new URL(serviceUrl);
  const clientSockets = new Set<net.Socket>();
  let isDiscardingData = false;

  function createDataFilter() {
    return new Transform({ transform: (chunk, _, callback) => callback(null, isDiscardingData ? undefined : chunk) });
  }

  const server = net.createServer((client) => {
    clientSockets.add(client);
    const upstream = net.connect(Number(targetUrl.port || DEFAULT_MYSQL_PORT), targetUrl.hostname);
    pipeline(client, createDataFilter(), upstream, createDataFilter(), client, () => clientSockets.delete(client));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as net.AddressInfo;

  const proxyUrl = new URL(serviceUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  /** Closes every connection and refuses new ones. */
  async function stopProxy() {
    const closed = new Promise((resolve) => server.close(resolve));
    for (const socket of clientSockets) socket.destroy();
    await closed;
  }

  async function restartProxy() {
    await once(server.listen(port, "127.0.0.1"), "listening");
  }

  /** While it discards data, the proxy accepts connections and keeps them open, like an unresponsive server. */
  function setDiscardingData(isEnabled: boolean) {
    isDiscardingData = isEnabled;
  }

  onTestFinished(stopProxy);
  return { url: proxyUrl.href, stopProxy, restartProxy, setDiscardingData };
}
