import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface ProxiedRequest {
  method: string;
  path: string;
  authorization: string | undefined;
  body: string;
}

/** A loopback proxy between one phone and the test server, which records and can break traffic. */
export class FaultProxy {
  readonly requests: ProxiedRequest[] = [];
  /** Runs after the server has answered. `drop` loses the response. */
  beforeResponse: (request: ProxiedRequest) => Promise<'drop' | void> | 'drop' | void = () =>
    undefined;

  private isOnline = true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((request, response) => {
    this.forwardRequest(request, response).catch(() => response.destroy());
  });

  private constructor(private readonly targetUrl: string) {
    this.server.on('connection', (socket) => {
      this.sockets.add(socket.on('close', () => this.sockets.delete(socket)));
      if (!this.isOnline) socket.destroy();
    });
    this.server.on('upgrade', (request, socket) => this.forwardUpgrade(request, socket as Socket));
  }

  static async start(targetUrl: string) {
    const proxy = new FaultProxy(targetUrl);
    await new Promise<void>((resolve) => proxy.server.listen(0, '127.0.0.1', resolve));
    return proxy;
  }

  get url() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (!isOnline) this.sockets.forEach((socket) => socket.destroy());
  }

  /** Leaves the open connections up but silent, as a lost mobile signal does. New ones work. */
  stallConnections() {
    this.sockets.forEach((socket) => socket.unpipe());
  }

  close() {
    this.setOnline(false);
    this.server.close();
  }

  private async forwardRequest(request: IncomingMessage, response: ServerResponse) {
    const { method = 'GET', url: path = '/' } = request;
    const { authorization, 'content-type': contentType } = request.headers;
    const body = await buffer(request);
    const proxied = { method, path, authorization, body: body.toString() };
    this.requests.push(proxied);
    const upstream = await fetch(this.targetUrl + path, {
      method,
      headers: {
        ...(authorization && { authorization }),
        ...(contentType && { 'content-type': contentType }),
      },
      body: body.length > 0 ? body : undefined,
    });
    const responseBody = Buffer.from(await upstream.arrayBuffer());
    if ((await this.beforeResponse(proxied)) === 'drop') return void response.destroy();
    response.writeHead(upstream.status, {
      'content-type': upstream.headers.get('content-type') ?? '',
      connection: 'close',
    });
    response.end(responseBody);
  }

  private forwardUpgrade(request: IncomingMessage, socket: Socket) {
    const upstream = connect(Number(new URL(this.targetUrl).port), '127.0.0.1');
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
    upstream.write([`GET ${request.url} HTTP/1.1`, ...headers, '', ''].join('\r\n'));
    socket.pipe(upstream).pipe(socket);
    socket.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
    upstream.on('error', () => socket.destroy()).on('close', () => socket.destroy());
  }
}
