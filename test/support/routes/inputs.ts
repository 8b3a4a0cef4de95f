function listSchemaInputs(schema, keys) {
  const variant = schema.anyOf?.findLast(({ type }) => type !== 'null') ?? schema;
  const recordKeys = typeof variant.additionalProperties === 'object' ? (variant.propertyNames?.enum ?? ['EUR']) : [];
  return [
    { keys, schema: variant },
    ...Object.entries(variant.properties ?? {}).flatMap(([name, field]) => listSchemaInputs(field, [...keys, name])),
    ...recordKeys.flatMap((name) => listSchemaInputs(variant.additionalProperties, [...keys, name])),
    ...(variant.items ? listSchemaInputs(variant.items, [...keys, 0]) : []),
  ];
}

/** Lists each documented parameter and JSON body field with its schema and its `keys` in a request. */
export function listInputs({ parameters = [], requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap((parameter) => listSchemaInputs(parameter.schema, [parameter.in, parameter.name])),
    ...(bodySchema ? listSchemaInputs(bodySchema, ['body']) : []),
  ];
}

/** Returns a copy of `target` in which `update` has replaced the value at `keys`. Missing parents are created. */
export function updateInput(target, [key, ...remainingKeys], update) {
  if (key === undefined) return update(target);
  const parent = Object.assign(typeof key === 'number' ? [] : {}, typeof target === 'object' ? target : {});
  parent[key] = updateInput(parent[key], remainingKeys, update);
  return parent;
}
