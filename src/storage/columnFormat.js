const ABSENT_INDEX = -1;

function encodeColumn(records, field) {
  const valueIndexes = new Map();
  const indexes = records.map(({ [field]: value }) => {
    if (value === undefined) return ABSENT_INDEX;
    if (!valueIndexes.has(value)) valueIndexes.set(value, valueIndexes.size);
    return valueIndexes.get(value);
  });
  return { field, values: [...valueIndexes.keys()], indexes };
}

/** Stores each field name and each distinct value once, which leaves less JSON to decrypt. */
export function encodeColumns(records) {
  const fields = new Set(records.flatMap(record => Object.keys(record)));
  return {
    recordCount: records.length,
    columns: [...fields].map(field => encodeColumn(records, field)),
  };
}

export function decodeColumns({ recordCount, columns }) {
  return Array.from({ length: recordCount }, (_, recordIndex) => {
    const record = {};
    for (const { field, values, indexes } of columns) {
      const valueIndex = indexes[recordIndex];
      if (valueIndex !== ABSENT_INDEX) record[field] = values[valueIndex];
    }
    return record;
  });
}
