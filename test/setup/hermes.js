// Removes the built-ins that Hermes lacks, so that code which depends on one fails in tests too.

const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING_BUILT_INS = [
    [global, ["structuredClone", "TextDecoder", "Iterator"]],
    [Intl, ["PluralRules", "Segmenter", "RelativeTimeFormat", "ListFormat"]],
    [Intl.NumberFormat.prototype, ["formatToParts"]],
    [Array, ["fromAsync"]],
    [Array.prototype, ["toSorted"]],
    [Object, ["groupBy"]],
    [Map, ["groupBy"]],
    [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
];

for (const [target, propertyNames] of MISSING_BUILT_INS) {
    for (const propertyName of propertyNames) {
        delete target[propertyName];
    }
}
