// Turns what the server says of itself into the files of the contract package.
import { join } from 'node:path';
import { execa } from 'execa';
import openapiTS, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { ROOT } from '../paths';

interface Contract {
  openapi: OpenAPI3;
  limits: Record<string, number>;
  calendar: unknown;
  symbols: unknown;
}

const FOLDER = join(ROOT, 'packages/contract/src/generated');
const HEADER = '// Generated from the server by `npm run generate`.\n\n';

/** The generated files' content by path. */
export async function contractFiles(binary: string): Promise<Map<string, string>> {
  const contract = JSON.parse((await execa(binary, ['contract'])).stdout) as Contract;
  const limits = Object.entries(contract.limits).map(
    ([name, value]) => `export const ${name} = ${value};\n`,
  );
  const files = {
    'openapi.json': `${JSON.stringify(contract.openapi, null, 2)}\n`,
    'schema.ts':
      HEADER + astToString(await openapiTS(contract.openapi, { defaultNonNullable: false })),
    'limits.ts': HEADER + limits.join(''),
    'calendar.json': `${JSON.stringify(contract.calendar)}\n`,
    'symbols.json': `${JSON.stringify(contract.symbols)}\n`,
  };
  return new Map(Object.entries(files).map(([name, content]) => [join(FOLDER, name), content]));
}
