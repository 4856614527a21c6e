/**
 * Writes mobile/src/api/generated from backend/openapi.json: schema.d.ts has the types that JSDoc
 * refers to, and catalog.json has the enums and limits that the app needs at runtime.
 * With --check it writes nothing, and fails if either file is stale.
 */

import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const OPENAPI_URL = new URL('../backend/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../mobile/src/api/generated/', import.meta.url);
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minItems', 'maxItems', 'minimum', 'maximum'];

/** Maps the values of `object`, and leaves out each result that has no entries. */
const mapNonEmptyValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, transform(value)])
      .filter(([, result]) => Object.keys(result).length > 0),
  );

const extractFieldLimits = (field) => {
  // The limits of a nullable field are on its first variant.
  const keywords = Object.entries({ ...field, ...field.anyOf?.[0] });
  return Object.fromEntries(keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
};

const buildCatalog = (schemas) => {
  const { Country, Language, Interest, ...enums } = mapNonEmptyValues(
    schemas,
    (schema) => schema.enum ?? [],
  );
  const limits = mapNonEmptyValues(schemas, (schema) =>
    mapNonEmptyValues(schema.properties ?? {}, extractFieldLimits),
  );
  return { countries: Country, languages: Language, interests: Interest, enums, limits };
};

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const openApiDocument = JSON.parse(await readFile(OPENAPI_URL, 'utf8'));
const catalog = buildCatalog(openApiDocument.components.schemas);
const typeNodes = await openapiTypeScript(openApiDocument, {
  defaultNonNullable: false,
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
});
const generatedFiles = {
  'catalog.json': `${JSON.stringify(catalog, null, 2)}\n`,
  'schema.d.ts': COMMENT_HEADER + astToString(typeNodes),
};

for (const [fileName, content] of Object.entries(generatedFiles)) {
  const fileUrl = new URL(fileName, OUTPUT_DIRECTORY_URL);
  if (!options.check) {
    await writeFile(fileUrl, content);
  } else if ((await readFile(fileUrl, 'utf8')) !== content) {
    console.error(`${fileName} does not match backend/openapi.json. Run "npm run generate".`);
    process.exitCode = 1;
  }
}
