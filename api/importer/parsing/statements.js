import { nonDeprecatedPropertyClaims, truthyPropertyClaims } from 'wikibase-sdk';

/** `somevalue` and `novalue` snaks have no `datavalue`. */
const hasValue = statement => Boolean(statement.mainsnak.datavalue);

export const getValue = statement => statement.mainsnak.datavalue.value;

/** Older entity JSON gives an item as `numeric-id` only. */
export const toItemId = value => value.id ?? `Q${value['numeric-id']}`;

export const getBestStatements = (entity, propertyId) =>
  truthyPropertyClaims(entity.claims?.[propertyId] ?? []).filter(hasValue);

/** Returns the non-deprecated statements, preferred ones first. */
export const getStatements = (entity, propertyId) =>
  nonDeprecatedPropertyClaims(entity.claims?.[propertyId] ?? [])
    .filter(hasValue)
    .toSorted((left, right) => (right.rank === 'preferred') - (left.rank === 'preferred'));

export const getItemIds = (entity, propertyId) => [
  ...new Set(getStatements(entity, propertyId).map(getValue).map(toItemId)),
];

export const getQualifierValues = (statement, propertyId) =>
  (statement.qualifiers?.[propertyId] ?? []).flatMap(snak => snak.datavalue?.value ?? []);
