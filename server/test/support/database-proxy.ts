import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

/** A TCP proxy in front of MySQL, so that a test can drop and restore the connection without stopping MySQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const targetUrl = new URL(databaseUrl);
  const clientSockets = new Set<net.Socket>();
  const server = net.createServer((client) => {
    clientSockets.add(client);
    const upstream = net.connect(Number(targetUrl.port || 3306), targetUrl.hostname);
    pipeline(client, upstream, client, () => clientSockets.delete(client));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as net.AddressInfo;

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  async function stopProxy() {
    const closed = new Promise((resolve) => server.close(resolve));
    for (const socket of clientSockets) socket.destroy();
    await closed;
  }

  async function restartProxy() {
    await once(server.listen(port, "127.0.0.1"), "listening");
  }

  return { databaseUrl: proxyUrl.href, stopProxy, restartProxy };
}
