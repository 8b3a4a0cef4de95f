import { expect } from 'vitest';

/** Phones are compared by their last nine digits, and other values without case. */
function toComparable(field, value = '') {
  return field === 'phone' ? value.replace(/\D/g, '').slice(-9) : value.replace(/[İı]/g, 'i').toLowerCase();
}

/** In `expectedFields`, an array lists alternatives, and the empty string requires the field to be absent. */
export function expectFields(actualFields, expectedFields) {
  for (const [field, expected] of Object.entries(expectedFields)) {
    const alternatives = [expected].flat().map((value) => toComparable(field, value));
    expect(alternatives, field).toContain(toComparable(field, actualFields[field]));
  }
}
