import * as core from '@reelbout/core';
import * as z from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const FOLDER = '#/components/schemas/';

/** Leaves out what a schema's type or format already says. */
function trim({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

function namesIn(schema: JsonSchema): string[] {
  return [...JSON.stringify(schema).matchAll(new RegExp(`ref":"${FOLDER}(\\w+)`, 'g'))].map(
    ([, name]) => name,
  );
}

/** Each schema that core exports, such as `titleSchema`, becomes a component, such as `Title`, if it is used. */
export function withComponents(schema: z.ZodType): {
  root: JsonSchema;
  components: Record<string, JsonSchema>;
} {
  const registry = z.registry<{ id: string }>().add(schema, { id: 'root' });
  for (const [name, value] of Object.entries(core)) {
    if (value instanceof z.ZodType)
      registry.add(value, { id: name[0].toUpperCase() + name.slice(1).replace(/Schema$/, '') });
  }
  // As input, objects stay open to more fields, which a later release may add to any answer.
  const { schemas } = z.toJSONSchema(registry, { io: 'input', uri: (id) => FOLDER + id, override: trim });

  const used = new Set(namesIn(schemas.root));
  for (const name of used) for (const inner of namesIn(schemas[name])) used.add(inner);
  const components = [...used].sort().map((name) => {
    const { $schema, $id, ...component } = schemas[name];
    return [name, component];
  });
  return { root: schemas.root, components: Object.fromEntries(components) };
}
