import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { OPENAPI_FILE, openApiYaml } from '../openapi/document';

test('the OpenAPI file is what `npm run openapi` writes', () => {
  expect(readFileSync(OPENAPI_FILE, 'utf8')).toBe(openApiYaml());
});
