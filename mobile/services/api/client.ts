import axios, { type AxiosRequestConfig, type AxiosResponseHeaders } from 'axios';
import { z } from 'zod';
import { ApiError, toApiError } from './errors';

const PATIENCE_MS = 15_000;

// Neither Hermes nor the web app's security policy allows the code that zod would generate.
z.config({ jitless: true });

/** For a call that answers 204. */
export const noContent = z.literal('');

const fileAnswer = z.object({
  bytes: z.custom<ArrayBuffer>(),
  // Nothing else is ever shown or shared, so a captive portal's page is a stranger's answer.
  mime: z.enum(['application/pdf', 'image/jpeg', 'image/png', 'image/webp']),
  disposition: z.string().optional(),
});
export type ApiFile = z.infer<typeof fileAnswer>;

/** A file as `fileAnswer` describes it, or the problem that came in its place. */
function readFileAnswer(bytes: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const mime = String(headers['content-type']);
  if (mime.includes('json')) return JSON.parse(new TextDecoder().decode(bytes));
  return { bytes, mime, disposition: headers['content-disposition'] as unknown };
}

/** The stand-in's media have `memory://` URLs, and are served under the same paths. */
const pathOf = (url: string): string => url.replace(/^memory:\/\//, '/');

type Answer<Value> = z.ZodType<Value>;

export interface ApiClient {
  get<Value>(path: string, answer: Answer<Value>, query?: object): Promise<Value>;
  send<Value>(
    method: 'post' | 'put' | 'patch' | 'delete',
    path: string,
    answer: Answer<Value>,
    body?: object,
  ): Promise<Value>;
  upload<Value>(
    path: string,
    answer: Answer<Value>,
    form: FormData,
    onProgress?: (fraction: number) => void,
  ): Promise<Value>;
  /** A photo or a document, by the URL that the API gave. */
  download(url: string): Promise<ApiFile>;
  /** Ends the calls under way and allows no more, so that nothing arrives after a sign-out. */
  close(): void;
}

export interface ApiOptions {
  serverUrl: string;
  token?: string;
  /** Hears how every call ended: null when it succeeded. */
  onOutcome?: (error: ApiError | null) => void;
}

/** A client belongs to one session, so one user's work can never go out under another's token. */
export function createApiClient({ serverUrl, token, onOutcome }: ApiOptions): ApiClient {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    // There are no cookies, and looking for one blocks the page at every call.
    withXSRFToken: false,
    headers,
    paramsSerializer: { indexes: null },
  });

  const underWay = new Set<AbortController>();
  let closed = false;

  /** Gives up after 15 s in which nothing moved, and trusts only an answer of the expected shape. */
  async function call<Value>(
    request: AxiosRequestConfig,
    answer: Answer<Value>,
    onProgress?: (fraction: number) => void,
  ): Promise<Value> {
    if (closed) throw new ApiError('network');
    const patience = new AbortController();
    underWay.add(patience);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const renewPatience = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => patience.abort(), PATIENCE_MS);
    };
    renewPatience();
    try {
      const response = await http.request<unknown>({
        ...request,
        signal: patience.signal,
        onDownloadProgress: renewPatience,
        onUploadProgress({ progress }) {
          renewPatience();
          onProgress?.(progress ?? 0);
        },
      });
      const parsed = answer.safeParse(response.data ?? '');
      if (!parsed.success) throw new ApiError('stranger');
      onOutcome?.(null);
      return parsed.data;
    } catch (cause) {
      const error = toApiError(cause);
      onOutcome?.(error);
      throw error;
    } finally {
      clearTimeout(timer);
      underWay.delete(patience);
    }
  }

  return {
    get: (url, answer, params) => call({ url, params }, answer),
    send: (method, url, answer, data = {}) => call({ method, url, data }, answer),
    upload: (url, answer, data, onProgress) =>
      call({ method: 'post', url, data }, answer, onProgress),
    download: (url) =>
      call(
        { url: pathOf(url), responseType: 'arraybuffer', transformResponse: readFileAnswer },
        fileAnswer,
      ),
    close() {
      closed = true;
      for (const call of underWay) call.abort();
    },
  };
}
