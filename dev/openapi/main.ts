import { writeFile } from 'node:fs/promises';
import { OPENAPI_FILE, openApiYaml } from './document';

await writeFile(OPENAPI_FILE, openApiYaml());
