export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body: string;
  /** Lower-case hex SHA-256 of the only accepted leaf certificate. Null uses system trust. */
  pin: string | null;
  /** Covers the whole call, from DNS lookup to the last byte of the body. */
  timeoutMs: number;
  maxBytes: number;
  /** Forbids the HTTP stack to resend the request on a new connection. Set for mutations. */
  sendOnce: boolean;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface HttpFailure {
  failure: 'unreachable' | 'timeout' | 'certificate' | 'too_large' | 'cancelled';
  /** SHA-256 of the refused leaf certificate, when the handshake got that far. */
  fingerprint: string | null;
}

export interface SocketRequest {
  url: string;
  subprotocol: string;
  headers: Record<string, string>;
  pin: string | null;
}

/** `close` is the last event. It also reports a failed handshake, and follows a local `close()`. */
export type SocketEvent = { kind: 'open' } | { kind: 'message'; text: string } | { kind: 'close' };

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Follows no redirect and keeps no cookies or cache. A network error resolves; it never rejects. */
export interface Network {
  request(request: HttpRequest): Promise<HttpResponse | HttpFailure>;
  openSocket(request: SocketRequest, onEvent: (event: SocketEvent) => void): Socket;
}
