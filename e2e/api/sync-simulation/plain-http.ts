import { request } from 'node:http';
import { ApiError } from '@seohak/contract';

/** JSON calls as one user. Through `fetch` they would take most of a seed's time. */
export function plainHttp(baseUrl: string, token: string) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return <Answer>(path: string, body?: object) =>
    new Promise<Answer>((resolve, reject) => {
      const call = request(baseUrl + path, { method: body ? 'POST' : 'GET', headers }, (answer) => {
        let text = '';
        answer.setEncoding('utf8').on('data', (chunk) => (text += chunk));
        answer.on('end', () => {
          const parsed = JSON.parse(text);
          if (answer.statusCode === 200) resolve(parsed);
          else reject(new ApiError(answer.statusCode!, parsed.code, parsed.message));
        });
      });
      call.on('error', reject).end(body && JSON.stringify(body));
    });
}
