/** Returns a Map from getKey(item) to item. Unlike an object, it is safe for any user-made key. */
export const indexBy = (items, getKey) => new Map(items.map(item => [getKey(item), item]));

/** Returns a Map from getKey(item) to the items with that key, both in their original order. */
export const groupBy = (items, getKey) => {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!groups.has(key)) {
            groups.set(key, []);
        }
        groups.get(key).push(item);
    }
    return groups;
};
