import { writeFileSync } from 'node:fs';
import { openApiDocument } from '../apps/server/src/http/openapi';
import { version } from '../package.json';

const text = `${JSON.stringify(openApiDocument(version), null, 2)}\n`;
writeFileSync(new URL('../docs/openapi.json', import.meta.url), text);
