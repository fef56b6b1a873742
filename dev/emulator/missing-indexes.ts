type IndexField = { fieldPath: string; order?: string; arrayConfig?: string };

export type Index = { collectionGroup: string; queryScope: string; fields: IndexField[] };

export type IndexConfig = {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
  }[];
};

function buildIndexKey({ collectionGroup, queryScope, fields }: Index): string {
  return [
    collectionGroup,
    queryScope,
    ...fields.map((field) => `${field.fieldPath}:${field.order ?? field.arrayConfig}`),
  ].join(' ');
}

/** Returns those of `usedIndexes` that `config` declares neither as an index nor as a field override. */
export function findMissingIndexes(usedIndexes: Index[], config: IndexConfig): Index[] {
  const singleFieldIndexes = config.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  const declaredKeys = new Set([...config.indexes, ...singleFieldIndexes].map(buildIndexKey));
  return usedIndexes.filter((index) => !declaredKeys.has(buildIndexKey(index)));
}
